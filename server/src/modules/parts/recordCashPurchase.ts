import type { CashPurchaseInput } from '@domkrat/core/parts/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import type { WriteContext } from '../../context';
import { assertLinesAwaited } from '../suppliers/awaitedLines';
import { receiveGoods } from '../suppliers/receiveGoods';
import { recordSupplierEntry } from '../suppliers/recordSupplierEntries';

/** Posts a goods receipt and its payment, and returns the id of the receipt. */
export async function recordCashPurchase(
  context: WriteContext,
  { payment_source, ...receipt }: CashPurchaseInput,
): Promise<string> {
  await assertLinesAwaited(context, receipt.lines, (line) => line.shortfall_qty);

  const receiptId = await receiveGoods(context, receipt);
  await recordSupplierEntry(context, {
    type: 'payment',
    supplier_id: receipt.supplier_id,
    amount: calculateSupplyTotal(receipt.lines),
    payment_source,
    comment: receipt.comment,
  });
  return receiptId;
}
