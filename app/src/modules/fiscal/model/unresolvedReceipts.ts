import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { isDocumentUnresolved, type FiscalDocumentSummary } from '@domkrat/core/fiscal/schemas';
import { sortBy } from 'es-toolkit';

/** Returns the pending and failed receipts of orders or shifts, oldest first. */
export const selectUnresolvedReceipts = memoizeByReference(
  (records: readonly { receipts: FiscalDocumentSummary[] }[]): FiscalDocumentSummary[] =>
    sortBy(records.flatMap(({ receipts }) => receipts).filter(isDocumentUnresolved), [
      'created_at',
    ]),
);
