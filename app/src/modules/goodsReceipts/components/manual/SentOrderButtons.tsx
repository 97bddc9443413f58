import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import type { ReactNode } from 'react';
import { Button } from '../../../../ui';
import { useSupplierOrderList } from '../../../suppliers/hooks/useSupplierQueries';

interface Props {
  supplierId: string;
  onSelect: (order: SupplierOrder) => void;
}

/** Offers each order that the supplier has yet to deliver. */
export function SentOrderButtons({ supplierId, onSelect }: Props): ReactNode {
  const { rows: orders = [] } = useSupplierOrderList(supplierId);

  return orders
    .filter(({ status }) => status === 'sent')
    .map((order) => (
      <Button
        key={order.id}
        label={`Заполнить по заказу № ${order.number}`}
        variant="outlined"
        icon={ClipboardTextIcon}
        onPress={() => onSelect(order)}
      />
    ));
}
