import type { ModuleContract } from '../api/moduleContract';
import { payEntrySchema } from './schemas';

export const payrollContract = {
  responseCodes: [
    'payout_exceeds_balance',
    'payout_recipient_required',
    'payout_confirmed',
    'pay_entry_reversed',
    'pay_entry_not_reversible',
    'order_pay_not_accrued',
    'order_not_warranty',
  ],
  syncedTables: { pay_entries: payEntrySchema },
} as const satisfies ModuleContract;

export type PayrollResponseCode = (typeof payrollContract.responseCodes)[number];
