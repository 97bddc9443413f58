import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { isDocumentUnresolved, type FiscalDocumentSummary } from '@domkrat/core/fiscal/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { sortBy } from 'es-toolkit';

/** Returns the pending and failed receipts of `orders`, oldest first. */
export const selectUnresolvedReceipts = memoizeByReference(
  (orders: readonly WorkOrder[]): FiscalDocumentSummary[] =>
    sortBy(orders.flatMap((order) => order.receipts).filter(isDocumentUnresolved), ['created_at']),
);
