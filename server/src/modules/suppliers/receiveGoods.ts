import type { GoodsReceiptInput } from '@domkrat/core/suppliers/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import type { WriteContext } from '../../context';
import { ConflictError, ValidationError } from '../../errors';
import { getSupplierOrder, listSupplierEntries } from './queries';
import { recordSupplierEntry } from './recordSupplierEntries';

async function assertOrderReceivable(
  context: WriteContext,
  orderId: string,
  supplierId: string,
): Promise<void> {
  const order = await getSupplierOrder(context, orderId);

  if (order.supplier_id !== supplierId) {
    throw new ValidationError(
      'invalid_value',
      `Supplier order ${orderId} does not belong to supplier_id ${supplierId}`,
    );
  }
  if (order.status === 'received') {
    throw new ConflictError(
      'supplier_order_received',
      `Supplier order ${orderId} has status received`,
    );
  }
}

export async function receiveGoods(
  context: WriteContext,
  input: GoodsReceiptInput,
): Promise<string> {
  const { supplier_id, supplier_order_id, invoice_no, lines } = input;

  if (supplier_order_id) {
    await assertOrderReceivable(context, supplier_order_id, supplier_id);
  }
  if (invoice_no) {
    const duplicates = await listSupplierEntries(context, supplier_id, { invoice_no, limit: 1 });
    if (duplicates.data.length > 0) {
      context.warnings.push({ code: 'duplicate_invoice', details: { invoice_no } });
    }
  }

  return recordSupplierEntry(context, {
    ...input,
    type: 'goods_receipt',
    amount: calculateSupplyTotal(lines),
  });
}
