import Big from 'big.js';
import { distributeAmount, KOPECKS_PER_ROUBLE } from '../../common/money';
import { calculateAmountDue, type OrderBalance } from '../../orders/totals';

/** Returns `percent` of `amount` kopecks in whole points, rounded down. */
export function calculatePoints(amount: number, percent: number): number {
  const points = new Big(amount).times(percent).div(100 * KOPECKS_PER_ROUBLE);
  return points.round(0, Big.roundDown).toNumber();
}

/** Returns how many more points `order` accepts from a client who has `balance` points. */
export function calculateSpendablePoints(
  order: OrderBalance,
  balance: number,
  maxPayPercent: number,
): number {
  const remainingCap = calculatePoints(order.total, maxPayPercent) - order.points_spent;
  const wholeRoublesDue = Math.floor(calculateAmountDue(order) / KOPECKS_PER_ROUBLE);

  return Math.max(0, Math.min(balance, remainingCap, wholeRoublesDue));
}

export interface DiscountedLine<Line> {
  line: Line;
  /** The line's share of the spent points, in kopecks. */
  pointsAmount: number;
  /** The settlement receipt value: the line total less `pointsAmount`. */
  amount: number;
}

/** Distributes `points` over the lines by their totals. A client's own part is omitted. */
export function distributePoints<Line extends { total: number; is_client_part: boolean }>(
  lines: readonly Line[],
  points: number,
): DiscountedLine<Line>[] {
  const soldLines = lines.filter((line) => !line.is_client_part);
  const shares = distributeAmount(
    points * KOPECKS_PER_ROUBLE,
    soldLines.map((line) => line.total),
  );

  return soldLines.map((line, index) => {
    const pointsAmount = shares[index] ?? 0;
    return { line, pointsAmount, amount: line.total - pointsAmount };
  });
}
