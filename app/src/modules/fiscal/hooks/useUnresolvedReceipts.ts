import type { FiscalDocumentSummary } from '@domkrat/core/fiscal/schemas';
import { useRows } from '../../../sync/useCache';
import { selectUnresolvedReceipts } from '../model/unresolvedReceipts';

/** Returns the organisation's pending and failed receipts, oldest first. */
export function useUnresolvedReceipts(): FiscalDocumentSummary[] {
  return selectUnresolvedReceipts(useRows('work_orders'));
}
