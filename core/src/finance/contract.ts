import type { ModuleContract } from '../api/moduleContract';

export const financeContract = {
  responseCodes: ['expense_date_invalid', 'expense_not_reversible'],
  syncedTables: {},
} as const satisfies ModuleContract;

export type FinanceResponseCode = (typeof financeContract.responseCodes)[number];
