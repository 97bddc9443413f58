import { distributeAmount } from '@domkrat/core/common/money';
import { subtractQuantity } from '@domkrat/core/common/quantity';
import type { MechanicShare } from '@domkrat/core/orders/mechanicShares';

/** Returns whole percentages that sum to 100. */
export function buildEqualShares(employeeIds: readonly string[]): MechanicShare[] {
  if (employeeIds.length === 0) {
    return [];
  }

  const percentages = distributeAmount(
    100,
    employeeIds.map(() => 1),
  );
  return employeeIds.map((employee_id, index) => ({
    employee_id,
    share_pct: percentages[index] ?? 0,
  }));
}

/** Sets one employee's share. Of two mechanics, the other one gets the remainder. */
export function changeShare(
  shares: readonly MechanicShare[],
  employeeId: string,
  percent: number,
): MechanicShare[] {
  const hasRemainder = shares.length === 2 && percent > 0 && percent < 100;

  return shares.map((share) => {
    if (share.employee_id === employeeId) return { ...share, share_pct: percent };
    return hasRemainder ? { ...share, share_pct: subtractQuantity(100, percent) } : share;
  });
}
