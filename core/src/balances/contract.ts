import type { ModuleContract } from '../api/moduleContract';

export const balanceContract = {
  responseCodes: [
    'order_without_debt',
    'debt_not_written_off',
    'opening_debt_not_cancellable',
    'points_below_zero',
  ],
  syncedTables: {},
} as const satisfies ModuleContract;

export type BalanceResponseCode = (typeof balanceContract.responseCodes)[number];
