import type { ModuleContract } from '../api/moduleContract';

export const authContract = {
  responseCodes: [
    'no_access',
    'phone_sign_in_unavailable',
    'code_delivery_failed',
    'code_incorrect',
    'code_expired',
  ],
  syncedTables: {},
} as const satisfies ModuleContract;

export type AuthResponseCode = (typeof authContract.responseCodes)[number];
