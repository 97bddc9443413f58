import { randomUUID } from 'node:crypto';
import { divideAmount } from '@domkrat/core/common/money';
import type { GoodsReceiptInput, SupplierEntryLine } from '@domkrat/core/suppliers/schemas';
import {
  calculateSupplyLineTotal,
  calculateSupplyTotal,
} from '@domkrat/core/suppliers/supplyTotal';
import { compact } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { listRowsByIds } from '../../database/rowsById';
import { orderLines } from '../../database/schema/orders';
import { ConflictError, ValidationError } from '../../errors';
import { assertLineDeleted } from '../orders/deleteLine';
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

/** A part can arrive after its order line was deleted. It then stays in stock. */
async function assertOrderLinesMatch(
  context: WriteContext,
  lines: readonly SupplierEntryLine[],
): Promise<void> {
  const orderLineIds = compact(lines.map((line) => line.order_line_id));
  const orderLineRows = await listRowsByIds(context, orderLines, orderLineIds);

  for (const { item_id, order_line_id } of lines) {
    if (!order_line_id) continue;

    const orderLine = orderLineRows.find(({ id }) => id === order_line_id);
    if (!orderLine) {
      await assertLineDeleted(context, null, order_line_id);
    } else if (orderLine.item_id !== item_id) {
      throw new ValidationError(
        'invalid_value',
        `Order line ${order_line_id} has item_id ${orderLine.item_id}, expected ${item_id}`,
      );
    }
  }
}

function buildReceivedLine(line: GoodsReceiptInput['lines'][number]): SupplierEntryLine {
  const { item_id, qty, price = 0, order_line_id = null } = line;

  return {
    id: randomUUID(),
    item_id,
    qty,
    price: line.total === undefined ? price : divideAmount(line.total, qty),
    total: calculateSupplyLineTotal(line),
    order_line_id,
  };
}

export async function receiveGoods(
  context: WriteContext,
  input: GoodsReceiptInput,
): Promise<string> {
  const { supplier_id, supplier_order_id, invoice_no } = input;
  const lines = input.lines.map(buildReceivedLine);

  await assertOrderLinesMatch(context, lines);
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
    lines,
    amount: calculateSupplyTotal(lines),
  });
}
