import { cashShiftSchema } from './schemas';

export type ShiftResponseCode = never;

export const shiftSyncedTables = { cash_shifts: cashShiftSchema };
