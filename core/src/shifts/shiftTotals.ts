import { sum, sumBy, zipObject } from 'es-toolkit';
import { PAYMENT_METHOD_RULES } from '../payments/methods';
import {
  isTenderMethod,
  TENDER_METHODS,
  type Payment,
  type TenderMethod,
} from '../payments/schemas';
import { sumMethodAmounts } from '../payments/tenders';
import { CASH_COLLECTION_KINDS, type CashCollection, type ShiftTotals } from './schemas';

/** The sum and the number of a shift's payments that share a kind and a method. */
export type PaymentGroup = Pick<Payment, 'kind' | 'method' | 'amount'> & { count: number };

type CollectionAmount = Pick<CashCollection, 'kind' | 'amount'>;

function calculateTenderTotals(groups: readonly PaymentGroup[]): Record<TenderMethod, number> {
  const amounts = TENDER_METHODS.map((method) => sumMethodAmounts(groups, method));
  return zipObject(TENDER_METHODS, amounts);
}

function calculateCollectionTotals(
  collections: readonly CollectionAmount[],
): ShiftTotals['collections'] {
  const amounts = CASH_COLLECTION_KINDS.map((kind) =>
    sumBy(collections, (collection) => (collection.kind === kind ? collection.amount : 0)),
  );
  return zipObject(CASH_COLLECTION_KINDS, amounts);
}

export function calculateShiftTotals(
  paymentGroups: readonly PaymentGroup[],
  cashCollections: readonly CollectionAmount[],
): ShiftTotals {
  const refundGroups = paymentGroups
    .filter(({ kind }) => kind === 'refund')
    .map((group) => ({ ...group, amount: -group.amount }));
  const receivedGroups = paymentGroups.filter(({ kind }) => kind === 'payment');
  const moneyGroups = receivedGroups.filter(({ method }) => isTenderMethod(method));
  const creditGroups = paymentGroups.filter(
    ({ method }) => PAYMENT_METHOD_RULES[method].shiftTotal === 'credit_amount',
  );

  return {
    takings: calculateTenderTotals(paymentGroups),
    refunds: calculateTenderTotals(refundGroups),
    payment_count: sumBy(moneyGroups, ({ count }) => count),
    credit_amount: sumBy(creditGroups, ({ amount }) => amount),
    collections: calculateCollectionTotals(cashCollections),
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
