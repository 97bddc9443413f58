import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { QueryContent, ScrollContent, StackScreen } from '../../../ui';
import { useSupplierEntryQuery } from '../../suppliers/hooks/useSupplierQueries';
import { ManualReceiptForm } from '../components/manual/ManualReceiptForm';

export function ReceiptCorrectionScreen(): ReactNode {
  const { entryId } = useRouteParams('GoodsReceiptCorrection');
  const query = useSupplierEntryQuery(entryId);
  if (query.data) {
    return <ManualReceiptForm title="Исправить приход" source={{ entry: query.data }} />;
  }

  return (
    <StackScreen title="Исправить приход">
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
