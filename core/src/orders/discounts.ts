// The server and the app's prediction of an offline edit both use these rules.
import { sumBy } from 'es-toolkit';
import { distributeAmount } from '../common/money';
import type { NewLine } from './inputSchemas';
import { applyLineChanges } from './lines';
import type { LineKind, OrderKind, OrderLine, WorkOrder } from './schemas';

export const DISCOUNT_FIELDS = ['service_discount_pct', 'goods_discount_pct'] as const;

/** The standing discount of a client, or the discount of an order. */
export type Discounts = Pick<WorkOrder, (typeof DISCOUNT_FIELDS)[number]>;
export type OrderPricing = Discounts & { kind: OrderKind };

export function buildEqualDiscounts(percent: number): Discounts {
  return { service_discount_pct: percent, goods_discount_pct: percent };
}

export function getDiscountPercent(discounts: Discounts, lineKind: LineKind): number {
  return lineKind === 'service' ? discounts.service_discount_pct : discounts.goods_discount_pct;
}

/** An order that redoes `originalOrderId` is free. Any other copies its client's discount. */
export function getNewOrderPricing(
  client: Discounts | undefined,
  originalOrderId: string | null | undefined,
): OrderPricing {
  if (originalOrderId) {
    return { kind: 'warranty', ...buildEqualDiscounts(100) };
  }

  const { service_discount_pct, goods_discount_pct } = client ?? buildEqualDiscounts(0);
  return { kind: 'repair', service_discount_pct, goods_discount_pct };
}

/** A line's own percentage replaces the order's, except in a warranty order. */
export function fillLineDiscount<Line extends NewLine>(line: Line, order: OrderPricing): Line {
  const orderPercent = line.is_client_part ? 0 : getDiscountPercent(order, line.kind);
  const ownPercent = order.kind === 'warranty' ? undefined : line.discount_pct;

  return { ...line, discount_pct: ownPercent ?? orderPercent };
}

export function hasOwnDiscount(line: OrderLine, discounts: Discounts): boolean {
  return line.discount_pct !== getDiscountPercent(discounts, line.kind);
}

/** Gives a line the order's new percentage, unless it has its own. Returns `line` if nothing changes. */
export function applyDiscountChange<Line extends OrderLine>(
  line: Line,
  previousDiscounts: Discounts,
  nextDiscounts: Discounts,
): Line {
  const discount_pct = getDiscountPercent(nextDiscounts, line.kind);
  const isUnchanged =
    line.is_client_part ||
    hasOwnDiscount(line, previousDiscounts) ||
    line.discount_pct === discount_pct;

  return isUnchanged ? line : applyLineChanges(line, { discount_pct });
}

/** Returns the discount of an order that moves to `nextClient`. One that was set by hand stays. */
export function getDiscountsForClient(
  order: OrderPricing,
  previousClient: Discounts,
  nextClient: Discounts,
): Discounts {
  const isCopied =
    order.kind !== 'warranty' &&
    DISCOUNT_FIELDS.every((field) => order[field] === previousClient[field]);
  const { service_discount_pct, goods_discount_pct } = isCopied ? nextClient : order;

  return { service_discount_pct, goods_discount_pct };
}

function getUnroundedTotal(line: OrderLine): number {
  return line.total + line.discount_amount;
}

/** Returns the order's total without its "round to" discount. */
export function calculateUnroundedTotal(lines: readonly OrderLine[]): number {
  return sumBy(lines, getUnroundedTotal);
}

/** Replaces each `discount_amount`. `targetTotal` must not exceed the unrounded total. */
export function roundLinesToTotal<Line extends OrderLine>(
  lines: readonly Line[],
  targetTotal: number,
): Line[] {
  const shares = distributeAmount(
    calculateUnroundedTotal(lines) - targetTotal,
    lines.map(getUnroundedTotal),
  );

  return lines.map((line, index) => {
    const discount_amount = shares[index] ?? 0;
    return { ...line, discount_amount, total: getUnroundedTotal(line) - discount_amount };
  });
}
