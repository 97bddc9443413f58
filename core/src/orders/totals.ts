import Big from 'big.js';
import { sumBy } from 'es-toolkit';
import { KOPECKS_PER_ROUBLE, roundToKopecks } from '../common/money';

export interface PricedLine {
  qty: number;
  price: number;
  discount_pct: number;
  discount_amount?: number;
}

export interface OrderBalance {
  total: number;
  paid: number;
  points_spent: number;
  returned_amount: number;
  written_off_amount?: number;
}

/** Returns qty × price less `discount_pct`, rounded half up to a kopeck, less `discount_amount`. */
export function calculateLineTotal({
  qty,
  price,
  discount_pct,
  discount_amount = 0,
}: PricedLine): number {
  const chargedPercent = new Big(100).minus(discount_pct);
  return (
    roundToKopecks(new Big(price).times(qty).times(chargedPercent).times('0.01')) - discount_amount
  );
}

export function calculateOrderTotal(lines: readonly PricedLine[]): number {
  return sumBy(lines, calculateLineTotal);
}

/** Negative when an edit lowered the total below what was paid. One point is one rouble. */
export function calculateAmountDue(order: OrderBalance): number {
  const { total, points_spent, returned_amount, written_off_amount = 0, paid } = order;

  return total - points_spent * KOPECKS_PER_ROUBLE - returned_amount - written_off_amount - paid;
}
