import { sumBy } from 'es-toolkit';
import { multiplyAmount } from '../common/money';
import type { StocktakeLine, StocktakeTotals } from './stocktakeSchemas';

export type CountDifference = Pick<StocktakeLine, 'difference_qty' | 'cost'>;

function sumAmounts(differences: readonly CountDifference[]): number {
  return sumBy(differences, ({ cost = 0, difference_qty }) =>
    multiplyAmount(cost, Math.abs(difference_qty)),
  );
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
