import type { FiscalDocumentSummary } from '@domkrat/core/fiscal/schemas';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useRows } from '../../../sync/useCache';
import { selectUnresolvedReceipts } from '../model/unresolvedReceipts';

/** Returns the organisation's pending and failed receipts, oldest first. */
export function useUnresolvedReceipts(): FiscalDocumentSummary[] {
  const orderReceipts = selectUnresolvedReceipts(useRows('work_orders'));
  const shiftReceipts = selectUnresolvedReceipts(useRows('cash_shifts'));

  return useMemo(
    () => sortBy([...orderReceipts, ...shiftReceipts], ['created_at']),
    [orderReceipts, shiftReceipts],
  );
}
