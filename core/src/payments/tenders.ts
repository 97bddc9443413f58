import { sumBy, uniq } from 'es-toolkit';
import { isMoneyMethod } from './methods';
import type { PaymentMethod } from './schemas';

/** 100, 500, 1,000 and 5,000 roubles. */
const BANKNOTE_AMOUNTS = [10_000, 50_000, 100_000, 500_000];

export interface MethodAmount {
  method: PaymentMethod;
  amount: number;
}

export interface LedgerAmount extends MethodAmount {
  bank_transfer_id?: string | null;
}

/** Returns the net amount that bank transfers and the advance have paid, outside the till. */
export function sumAllocations(entries: readonly LedgerAmount[]): number {
  return sumBy(entries, ({ bank_transfer_id, amount }) => (bank_transfer_id ? amount : 0));
}

/** Leaves out the entries that record credit. */
export function sumMoney(entries: readonly MethodAmount[]): number {
  return sumBy(entries, ({ method, amount }) => (isMoneyMethod(method) ? amount : 0));
}

export function sumMethodAmounts(entries: readonly MethodAmount[], method: PaymentMethod): number {
  return sumBy(entries, (entry) => (entry.method === method ? entry.amount : 0));
}

/** Returns the round sums above `amount` that a client is likely to give in cash. */
export function suggestCashAmounts(amount: number): number[] {
  const roundedAmounts = BANKNOTE_AMOUNTS.map((note) => Math.ceil(amount / note) * note);
  return uniq(roundedAmounts).filter((roundedAmount) => roundedAmount > amount);
}
