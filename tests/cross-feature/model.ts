// The test's own books. Each operation records the amounts of its own request when it succeeds.
import { sumBy } from 'es-toolkit';

/** These accounts are named after the fields of `GET /reports/finance`, and have their signs. */
export const REPORTED_ACCOUNTS = [
  'revenue',
  'sales',
  'returns',
  'bad_debts',
  'expenses',
  'supplier_payments',
  'payouts',
  'cash_difference',
] as const;

type Account =
  | (typeof REPORTED_ACCOUNTS)[number]
  /** Floats and deposits, less collections. */
  | 'cash_transfers'
  /** Goods receipts less supplier returns. */
  | 'purchases'
  /** Bonuses less fines. */
  | 'manual_pay'
  /** An opening advance is negative. */
  | 'opening_client_debt'
  | 'opening_supplier_debt';

export interface ModelEntry {
  account: Account;
  amount: number;
  date?: string;
  /** The client, the supplier or the employee. */
  ownerId?: string | null;
  /** Set for money that passes through the till, together with `shiftId`. */
  method?: string;
  shiftId?: string;
  /** Set for the repayment of a person's advance, whose receipt has no order. */
  hasOwnReceipt?: boolean;
  /** The server's record, while it can be reversed. */
  recordId?: string;
}

type Signs = Partial<Record<Account, 1 | -1>>;

export const CLIENT_BALANCE: Signs = {
  opening_client_debt: 1,
  sales: 1,
  returns: -1,
  bad_debts: -1,
  revenue: -1,
};
export const SUPPLIER_DEBT: Signs = {
  opening_supplier_debt: 1,
  purchases: 1,
  supplier_payments: -1,
};
const MONEY_FLOW: Signs = { revenue: 1, supplier_payments: -1, payouts: -1, expenses: -1 };
export const CASH_FLOW: Signs = { ...MONEY_FLOW, cash_difference: 1 };
export const EXPECTED_CASH: Signs = { ...MONEY_FLOW, cash_transfers: 1 };

export function createModel(getToday: () => string) {
  const entries: ModelEntry[] = [];

  const model = {
    entries,
    openShiftId: undefined as string | undefined,

    recordEntry(entry: ModelEntry) {
      entries.push({ date: getToday(), ...entry, shiftId: entry.method && model.openShiftId });
    },

    reverseEntry(entry: ModelEntry, date = getToday()) {
      entry.recordId = undefined;
      model.recordEntry({ ...entry, amount: -entry.amount, date });
    },

    listReversibleEntries(...accounts: Account[]) {
      return entries.filter(({ account, recordId }) => recordId && accounts.includes(account));
    },

    /** Sums the entries that have the values of `filter`, each with the sign of its account. */
    sumEntries(signs: Signs, filter: Partial<ModelEntry> = {}) {
      const matchingEntries = entries.filter((entry) =>
        Object.entries(filter).every(([field, value]) => entry[field] === value),
      );
      return sumBy(matchingEntries, ({ account, amount }) => (signs[account] ?? 0) * amount);
    },
  };
  return model;
}

export function getTillMethod(paymentSource: string) {
  return paymentSource === 'till' ? 'cash' : undefined;
}
