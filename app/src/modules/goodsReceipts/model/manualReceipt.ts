import {
  amountSchema,
  positiveQtySchema,
  shortTextSchema,
} from '@domkrat/core/common/fieldSchemas';
import { divideAmount, multiplyAmount } from '@domkrat/core/common/money';
import { sumQuantities } from '@domkrat/core/common/quantity';
import {
  createLinesSchema,
  receivedItemSchema,
  type GoodsReceiptInput,
  type SupplierOrder,
} from '@domkrat/core/suppliers/schemas';
import { listOutstandingLines } from '@domkrat/core/suppliers/supplierRules';
import { compact, pick, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { receiptHeadingSchema } from './receiptHeading';

const manualLineSchema = z.object({
  item_id: z.string(),
  qty: positiveQtySchema,
  price: amountSchema.nullable().pipe(z.number('Укажите закупочную цену')),
  order_line_id: z.string().nullish(),
  new_item: receivedItemSchema.optional(),
  /** Set in a line that was filled in from a supplier order. */
  ordered_qty: z.number().optional(),
  is_scanned: z.boolean().optional(),
  // The next three come from a posted line that is being corrected.
  total: z.number().optional(),
  name: z.string().optional(),
  sku: z.string().optional(),
});
export type ManualLine = z.input<typeof manualLineSchema>;

export const manualReceiptSchema = receiptHeadingSchema.safeExtend({
  comment: shortTextSchema,
  lines: createLinesSchema(manualLineSchema),
});
export type ManualReceipt = z.input<typeof manualReceiptSchema>;

/** A supplier order stores an unknown price as 0, and the receipt must ask for it. */
export function buildOrderedLines(order: SupplierOrder): ManualLine[] {
  return listOutstandingLines(order).map((line) => ({
    ...line,
    price: line.price || null,
    ordered_qty: line.qty,
  }));
}

/** A posted total holds while it agrees with the price, which is rounded to kopecks. */
export function calculateManualLineTotal({ qty, price, total }: ManualLine): number {
  // A number that is being typed can be null or NaN.
  if (!price || !(qty > 0)) {
    return 0;
  }
  return total && divideAmount(total, qty) === price ? total : multiplyAmount(price, qty);
}

export function buildManualLines(
  lines: readonly ManualLine[],
): Pick<GoodsReceiptInput, 'lines' | 'new_items'> {
  return {
    lines: lines.map((line) => ({
      ...pick(line, ['item_id', 'qty', 'order_line_id', 'name', 'sku']),
      total: calculateManualLineTotal(line),
    })),
    new_items: uniqBy(compact(lines.map((line) => line.new_item)), (item) => item.id),
  };
}

/** Returns the item's first line that lacks ordered units, or else its last line, or -1. */
export function findScannedLineIndex(lines: readonly ManualLine[], itemId: string): number {
  const incompleteIndex = lines.findIndex(
    ({ item_id, qty, ordered_qty, is_scanned }) =>
      item_id === itemId && ordered_qty !== undefined && (!is_scanned || qty < ordered_qty),
  );
  return incompleteIndex >= 0
    ? incompleteIndex
    : lines.map((line) => line.item_id).lastIndexOf(itemId);
}

/** A quantity that was filled in from an order is counted again from 1. */
export function addScan(line: ManualLine): ManualLine {
  const isPrefilled = !line.is_scanned && line.qty === line.ordered_qty;
  return { ...line, is_scanned: true, qty: isPrefilled ? 1 : sumQuantities([line.qty || 0, 1]) };
}

/** Once scanning has started, a quantity that still comes from the order is unconfirmed. */
export function isLineUnscanned(line: ManualLine, lines: readonly ManualLine[]): boolean {
  return (
    !line.is_scanned && line.qty === line.ordered_qty && lines.some(({ is_scanned }) => is_scanned)
  );
}
