import { supplierSchema } from './schemas';

export type SupplierResponseCode =
  | 'duplicate_invoice'
  | 'supplier_order_locked'
  | 'supplier_order_received'
  | 'supplier_entry_irreversible'
  | 'supplier_has_debt';

export const supplierSyncedTables = { suppliers: supplierSchema };
