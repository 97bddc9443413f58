import { sumBy } from 'es-toolkit';
import { multiplyAmount } from '../common/money';
import { sumQuantities } from '../common/quantity';
import type { StocktakeLine, StocktakeTotals } from './stocktakeSchemas';

export type CountDifference = Pick<StocktakeLine, 'difference_qty' | 'difference_amount' | 'cost'>;

/** The quantity that a count should find: `recordedQty` without the shortfall of awaited parts. */
export function calculateExpectedQty(recordedQty: number, awaitedQty: number): number {
  return recordedQty < 0 ? Math.min(sumQuantities([recordedQty, awaitedQty]), 0) : recordedQty;
}

/** Signed. A count that is not posted yet is estimated at the item's cost. */
export function calculateDifferenceAmount(difference: CountDifference): number {
  return (
    difference.difference_amount ?? multiplyAmount(difference.cost ?? 0, difference.difference_qty)
  );
}

function sumAmounts(differences: readonly CountDifference[]): number {
  return Math.abs(sumBy(differences, calculateDifferenceAmount));
}

export function calculateStocktakeTotals(
  differences: readonly CountDifference[],
  { canViewCost }: { canViewCost: boolean },
): StocktakeTotals {
  const shortages = differences.filter(({ difference_qty }) => difference_qty < 0);
  const surpluses = differences.filter(({ difference_qty }) => difference_qty > 0);
  const counts = { shortage_count: shortages.length, surplus_count: surpluses.length };

  return canViewCost
    ? { ...counts, shortage_amount: sumAmounts(shortages), surplus_amount: sumAmounts(surpluses) }
    : counts;
}
