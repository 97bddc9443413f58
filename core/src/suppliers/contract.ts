import type { ModuleContract } from '../api/moduleContract';
import { supplierSchema } from './schemas';

export const supplierContract = {
  responseCodes: [
    'duplicate_invoice',
    'item_not_delivered',
    'part_not_awaited',
    'received_line_returned',
    'supplier_order_locked',
    'supplier_order_received',
    'supplier_entry_irreversible',
    'supplier_has_debt',
  ],
  syncedTables: { suppliers: supplierSchema },
} as const satisfies ModuleContract;

export type SupplierResponseCode = (typeof supplierContract.responseCodes)[number];
