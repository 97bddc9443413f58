import { amountSchema, percentSchema } from '@domkrat/core/common/fieldSchemas';
import { convertToKopecks } from '@domkrat/core/common/money';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import {
  applyDiscountChange,
  calculateUnroundedTotal,
  type Discounts,
} from '@domkrat/core/orders/discounts';
import { applyLineChanges } from '@domkrat/core/orders/lines';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

const ROUNDING_STEPS = [10, 100, 500, 1000].map(convertToKopecks);

export type Discount =
  | { mode: 'percent'; discount_pct: number }
  | ({ mode: 'split' } & Discounts)
  | { mode: 'round'; target_total: number };

export interface DiscountValues {
  mode: Discount['mode'];
  discount_pct?: number | null;
  service_discount_pct?: number | null;
  goods_discount_pct?: number | null;
  target_total?: number | null;
}

const blankablePercentSchema = percentSchema.nullable().transform((percent) => percent ?? 0);

/** Validates only the fields of the selected mode. */
export function createDiscountSchema(order: WorkOrder): z.ZodType<Discount, DiscountValues> {
  const maxTotal = calculateUnroundedTotal(order.lines);

  return z.discriminatedUnion('mode', [
    z.object({ mode: z.literal('percent'), discount_pct: percentSchema }),
    z.object({
      mode: z.literal('split'),
      service_discount_pct: blankablePercentSchema,
      goods_discount_pct: blankablePercentSchema,
    }),
    z.object({
      mode: z.literal('round'),
      target_total: amountSchema.max(maxTotal, `Не больше ${formatMoney(maxTotal)}`),
    }),
  ]);
}

export function getDefaultDiscountValues(order: WorkOrder): DiscountValues {
  const { service_discount_pct, goods_discount_pct, total } = order;
  const isRounded = total !== calculateUnroundedTotal(order.lines);
  const percentMode = service_discount_pct === goods_discount_pct ? 'percent' : 'split';

  return {
    mode: isRounded ? 'round' : percentMode,
    discount_pct: (percentMode === 'percent' && service_discount_pct) || null,
    service_discount_pct: service_discount_pct || null,
    goods_discount_pct: goods_discount_pct || null,
    target_total: isRounded ? total : null,
  };
}

export function calculateDiscountedTotal(order: WorkOrder, discount: Discount): number {
  if (discount.mode === 'round') {
    return discount.target_total;
  }

  return calculateOrderTotal(
    order.lines.map((line) =>
      discount.mode === 'split'
        ? applyDiscountChange(line, order, discount)
        : applyLineChanges(line, { discount_pct: discount.discount_pct }),
    ),
  );
}

/** Returns 15,600, 15,500 and 15,000 roubles for 15,680. */
export function suggestRoundTotals(total: number): number[] {
  const roundTotals = uniq(ROUNDING_STEPS.map((step) => total - (total % step)));
  return roundTotals.filter((roundTotal) => roundTotal > 0 && roundTotal < total);
}
