export type PayrollResponseCode = never;

export const payrollSyncedTables = {};
