import type { ModuleContract } from '../api/moduleContract';

export const bankTransferContract = {
  responseCodes: [
    'client_not_company',
    'transfer_date_in_future',
    'transfer_already_recorded',
    'transfer_not_reversible',
    'transfer_partly_repaid',
    'invoice_client_mismatch',
    'amount_exceeds_advance',
    'statement_unreadable',
  ],
  syncedTables: {},
} as const satisfies ModuleContract;

export type BankTransferResponseCode = (typeof bankTransferContract.responseCodes)[number];
