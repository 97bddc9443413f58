export type SupplierResponseCode = never;

export const supplierSyncedTables = {};
