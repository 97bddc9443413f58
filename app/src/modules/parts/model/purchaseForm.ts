import { amountSchema } from '@domkrat/core/common/fieldSchemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { calculateQtyToOrder } from '@domkrat/core/orders/supplyStatus';
import { getPurchasePrice } from '@domkrat/core/parts/partRules';
import { paymentSourceSchema } from '@domkrat/core/shifts/schemas';
import { MAX_SUPPLY_LINE_COUNT, type SupplyLine } from '@domkrat/core/suppliers/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { z } from 'zod';
import type { SupplierGroup } from './awaitedParts';

const purchaseLineSchema = z.object({
  order_line_id: z.string(),
  item_id: z.string(),
  qty: z.number(),
  price: amountSchema.nullable(),
  is_selected: z.boolean(),
});
export type PurchaseLine = z.output<typeof purchaseLineSchema>;

const selectionSchema = z
  .array(purchaseLineSchema)
  .refine((lines) => lines.some((line) => line.is_selected), 'Отметьте хотя бы одну запчасть')
  .refine(
    (lines) => listSelectedLines(lines).length <= MAX_SUPPLY_LINE_COUNT,
    `Не больше ${MAX_SUPPLY_LINE_COUNT} позиций`,
  );

/** A supplier order can be sent before its prices are known. */
export const purchaseFormSchema = z.object({
  supplier_id: z.string().min(1, 'Выберите поставщика'),
  lines: selectionSchema,
  expected_at: z.string().nullable(),
  payment_source: paymentSourceSchema,
});
export type PurchaseValues = z.output<typeof purchaseFormSchema>;

export const paidPurchaseFormSchema = purchaseFormSchema.superRefine(({ lines }, context) => {
  for (const [index, line] of lines.entries()) {
    if (line.is_selected && !line.price) {
      context.addIssue({
        code: 'custom',
        path: ['lines', index, 'price'],
        message: 'Введите сумму',
      });
    }
  }
});

export function buildPurchaseValues({ supplier, lines }: SupplierGroup): PurchaseValues {
  return {
    supplier_id: supplier?.id ?? '',
    expected_at: null,
    payment_source: 'till',
    lines: lines.map((line) => ({
      order_line_id: line.id,
      item_id: line.item_id ?? '',
      qty: calculateQtyToOrder(line),
      price: getPurchasePrice(line),
      // A part that has no sale price yet has not been agreed with the client.
      is_selected: line.price > 0 || lines.length === 1,
    })),
  };
}

export function listSelectedLines(lines: readonly PurchaseLine[]): SupplyLine[] {
  // A price that is being typed can be null or NaN.
  return lines
    .filter((line) => line.is_selected)
    .map(({ order_line_id, item_id, qty, price }) => ({
      order_line_id,
      item_id,
      qty,
      price: price || 0,
    }));
}

export function formatPurchaseTotal(lines: readonly PurchaseLine[]): string {
  return formatMoney(calculateSupplyTotal(listSelectedLines(lines)));
}
