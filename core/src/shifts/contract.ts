import { cashShiftSchema } from './schemas';

export type ShiftResponseCode =
  | 'shift_not_open'
  | 'shift_already_open'
  | 'shift_closed'
  | 'insufficient_cash'
  | 'cash_transfer_not_reversible'
  | 'receipts_unresolved';

export const shiftSyncedTables = { cash_shifts: cashShiftSchema };
