import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import type { ReactNode } from 'react';
import { QueryContent, ScrollContent, StackScreen } from '../../../ui';
import { useSupplierOrderQuery } from '../hooks/useSupplierQueries';

interface Props {
  /** The title of the loading and error states. */
  title: string;
  orderId: string;
  /** Renders the whole screen. */
  children: (order: SupplierOrder) => ReactNode;
}

export function SupplierOrderLoader({ title, orderId, children }: Props): ReactNode {
  const query = useSupplierOrderQuery(orderId);
  if (query.data) {
    return children(query.data);
  }

  return (
    <StackScreen title={title}>
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
