import type { ModuleContract } from '../api/moduleContract';

export const fiscalContract = {
  responseCodes: [
    'register_unavailable',
    'receipt_already_resolved',
    'receipt_already_recorded',
    'receipt_amount_mismatch',
    'receipt_operation_mismatch',
    'unmatched_receipt_changed',
    'marking_code_not_replaceable',
    'marking_code_registered',
    'patent_with_vat',
  ],
  syncedTables: {},
} as const satisfies ModuleContract;

export type FiscalResponseCode = (typeof fiscalContract.responseCodes)[number];
