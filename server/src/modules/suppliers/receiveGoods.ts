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
import type { SupplierEntryRow } from '../../database/schema/suppliers';
import { ConflictError, ValidationError } from '../../errors';
import { assertLineDeleted } from '../orders/deleteLine';
import { reassignLots } from '../stock/lots/reassignLots';
import { correctReturns } from './correctReturns';
import { saveItemMatches } from './notes/itemMatches';
import { addDeliveries } from './orderDeliveries';
import { getSupplierOrder, listSupplierEntries } from './queries';
import { createCorrectionContext, getReplacedEntry, reuseLineIds } from './receiptCorrection';
import { createReceivedItems, saveItemOrigins, saveReceiptSupplier } from './receiptRecords';
import { recordSupplierEntry } from './recordSupplierEntries';
import { reverseSupplierEntry } from './reverseSupplierEntry';

async function assertOrderReceivable(
  context: WriteContext,
  orderId: string,
  supplierId: string,
  replacedEntry: SupplierEntryRow | undefined,
): Promise<void> {
  const order = await getSupplierOrder(context, orderId);

  if (order.supplier_id !== supplierId) {
    throw new ValidationError(
      'invalid_value',
      `Supplier order ${orderId} does not belong to supplier_id ${supplierId}`,
    );
  }
  // A correction also applies to an order that was closed by hand.
  if (order.status === 'received' && replacedEntry?.supplier_order_id !== orderId) {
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
  const { item_id, qty, price = 0, order_line_id = null, name, sku } = line;

  return {
    id: randomUUID(),
    item_id,
    qty,
    price: line.total === undefined ? price : divideAmount(line.total, qty),
    total: calculateSupplyLineTotal(line),
    order_line_id,
    name,
    sku,
  };
}

async function postReceipt(
  context: WriteContext,
  input: GoodsReceiptInput,
  lines: SupplierEntryLine[],
  replacedEntry?: SupplierEntryRow,
): Promise<string> {
  const { supplier_id, supplier_order_id, invoice_no } = input;

  await assertOrderLinesMatch(context, lines);
  await saveReceiptSupplier(context, input);
  if (supplier_order_id) {
    await assertOrderReceivable(context, supplier_order_id, supplier_id, replacedEntry);
  }
  if (invoice_no) {
    const duplicates = await listSupplierEntries(context, supplier_id, { invoice_no, limit: 1 });
    if (duplicates.data.length > 0) {
      context.warnings.push({ code: 'duplicate_invoice', details: { invoice_no } });
    }
  }

  await createReceivedItems(context, input, lines);
  const entryId = await recordSupplierEntry(context, {
    ...input,
    type: 'goods_receipt',
    lines: supplier_order_id
      ? lines
      : await addDeliveries(context, supplier_id, lines, replacedEntry),
    amount: calculateSupplyTotal(lines),
  });
  await saveItemMatches(context, supplier_id, input.lines);
  await saveItemOrigins(context, input);
  return entryId;
}

async function correctReceipt(
  writeContext: WriteContext,
  input: GoodsReceiptInput,
  newLines: readonly SupplierEntryLine[],
  replacedEntryId: string,
): Promise<string> {
  const replacedEntry = await getReplacedEntry(writeContext, replacedEntryId);
  const lines = reuseLineIds(newLines, replacedEntry);
  const context = await createCorrectionContext(writeContext, lines, replacedEntry);

  // The stock is negative only until the replacement is recorded, so the warnings are dropped.
  await reverseSupplierEntry({ ...context, warnings: [] }, replacedEntryId);
  const entryId = await postReceipt(context, input, lines, replacedEntry);
  await reassignLots(context, replacedEntry, entryId);
  await correctReturns(context, replacedEntry, { supplier_id: input.supplier_id, lines });
  return entryId;
}

export async function receiveGoods(
  context: WriteContext,
  input: GoodsReceiptInput,
): Promise<string> {
  const lines = input.lines.map(buildReceivedLine);

  return input.replaced_entry_id
    ? correctReceipt(context, input, lines, input.replaced_entry_id)
    : postReceipt(context, input, lines);
}
