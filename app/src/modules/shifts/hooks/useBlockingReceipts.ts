import type { FiscalDocumentSummary } from '@domkrat/core/fiscal/schemas';
import { useUnresolvedReceipts } from '../../fiscal/hooks/useUnresolvedReceipts';

/** Returns the receipts that prevent closing the shift, oldest first. */
export function useBlockingReceipts(shiftId: string): FiscalDocumentSummary[] {
  return useUnresolvedReceipts().filter((receipt) => receipt.shift_id === shiftId);
}
