import { groupBy } from 'es-toolkit';
import { calculatePercentage } from '../common/money';
import type { PayBalance, PayEntry, PayrollSummary, PayTotals } from './schemas';

/** Labour Code, articles 135 and 138: the largest lawful reduction of a month's pay. */
export const FINE_LIMIT_PCT = 20;

/** One entry, or the sum of the entries that share a period and a type. */
export type PayAmount = Pick<PayEntry, 'period' | 'type' | 'amount'>;

export function sumPayByType(amounts: readonly PayAmount[]): PayTotals {
  const totals = { accrual: 0, bonus: 0, fine: 0, advance: 0, salary: 0 };
  for (const { type, amount } of amounts) {
    totals[type] += amount;
  }
  return totals;
}

export function calculateEarnings(totals: PayTotals): number {
  return totals.accrual + totals.bonus - totals.fine;
}

export function calculatePayouts(totals: PayTotals): number {
  return totals.advance + totals.salary;
}

/** Returns the signed effect of `amounts` on what the employee is due. */
export function calculateBalanceChange(amounts: readonly PayAmount[]): number {
  const totals = sumPayByType(amounts);
  return calculateEarnings(totals) - calculatePayouts(totals);
}

/** `amounts` must cover one employee's whole history. */
export function calculatePayBalance(amounts: readonly PayAmount[], period: string): PayBalance {
  const amountsByPeriod = groupBy(amounts, (amount) => amount.period);
  const earlierPeriods = Object.keys(amountsByPeriod).filter((month) => month < period);

  const unpaidPeriods: PayBalance['unpaid_periods'] = [];
  let carriedOver = 0;
  for (const earlierPeriod of earlierPeriods.sort()) {
    const balance = carriedOver + calculateBalanceChange(amountsByPeriod[earlierPeriod] ?? []);
    if (balance > 0) unpaidPeriods.push({ period: earlierPeriod, balance });
    carriedOver = Math.min(0, balance);
  }

  const periodAmounts = amountsByPeriod[period] ?? [];
  return {
    period,
    totals: sumPayByType(periodAmounts),
    total_balance: calculateBalanceChange(amounts),
    opening_balance: calculateBalanceChange(amounts.filter((amount) => amount.period < period)),
    carried_over: carriedOver,
    balance: carriedOver + calculateBalanceChange(periodAmounts),
    unpaid_periods: unpaidPeriods,
  };
}

export function calculateFineLimit(totals: PayTotals): number {
  return calculatePercentage(Math.max(0, totals.accrual + totals.bonus), FINE_LIMIT_PCT);
}

export function exceedsFineLimit(totals: PayTotals, newFineAmount: number): boolean {
  return totals.fine + newFineAmount > calculateFineLimit(totals);
}

export function hasPayActivity(summary: PayrollSummary): boolean {
  return (
    summary.total_balance !== 0 ||
    summary.pending_payout_count > 0 ||
    Object.values(summary.totals).some((amount) => amount !== 0)
  );
}
