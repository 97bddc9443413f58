export type FiscalResponseCode = never;

export const fiscalSyncedTables = {};
