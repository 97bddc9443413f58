import { sum, sumBy } from 'es-toolkit';
import type { Payment, TenderMethod } from '../payments/schemas';
import type { CashCollection, ShiftTotals } from './schemas';

/** The sum and the number of a shift's payments that share a kind and a method. */
export type PaymentGroup = Pick<Payment, 'kind' | 'method' | 'amount'> & { count: number };

function sumByMethod(groups: readonly PaymentGroup[]): Record<TenderMethod, number> {
  const amounts = { cash: 0, card: 0, fps: 0 };
  for (const { method, amount } of groups) {
    if (method !== 'instalment') amounts[method] += amount;
  }
  return amounts;
}

export function calculateShiftTotals(
  paymentGroups: readonly PaymentGroup[],
  cashCollections: readonly Pick<CashCollection, 'kind' | 'amount'>[],
): ShiftTotals {
  const collections = { collection: 0, deposit: 0, payroll: 0, supplier: 0, expense: 0 };
  for (const { kind, amount } of cashCollections) {
    collections[kind] += amount;
  }

  const refundGroups = paymentGroups
    .filter(({ kind }) => kind === 'refund')
    .map((group) => ({ ...group, amount: -group.amount }));
  const receivedGroups = paymentGroups.filter(({ kind }) => kind === 'payment');
  const moneyGroups = receivedGroups.filter(({ method }) => method !== 'instalment');
  const creditGroups = receivedGroups.filter(({ method }) => method === 'instalment');

  return {
    takings: sumByMethod(paymentGroups),
    refunds: sumByMethod(refundGroups),
    payment_count: sumBy(moneyGroups, ({ count }) => count),
    credit_amount: sumBy(creditGroups, ({ amount }) => amount),
    collections,
  };
}

export function calculateExpectedCash(float: number, totals: ShiftTotals): number {
  return float + totals.takings.cash - sum(Object.values(totals.collections));
}

export function calculateShiftRevenue(totals: ShiftTotals): number {
  return sum(Object.values(totals.takings));
}

export function calculateShiftRefunds(totals: ShiftTotals): number {
  return sum(Object.values(totals.refunds));
}
