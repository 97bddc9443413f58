import type { ModuleContract } from '../api/moduleContract';

export const invoiceContract = {
  responseCodes: [
    'order_client_mismatch',
    'order_not_billable',
    'order_invoiced',
    'invoice_cancelled',
    'reminder_without_invoice',
    'bank_account_mismatch',
  ],
  syncedTables: {},
} as const satisfies ModuleContract;

export type InvoiceResponseCode = (typeof invoiceContract.responseCodes)[number];
