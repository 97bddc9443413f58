import { payEntrySchema } from './schemas';

export type PayrollResponseCode =
  | 'payout_exceeds_balance'
  | 'payout_recipient_required'
  | 'payout_confirmed'
  | 'pay_entry_reversed'
  | 'pay_entry_not_reversible';

export const payrollSyncedTables = { pay_entries: payEntrySchema };
