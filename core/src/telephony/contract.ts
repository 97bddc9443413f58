import type { ModuleContract } from '../api/moduleContract';
import { callSchema } from './schemas';

export const telephonyContract = {
  responseCodes: ['call_not_missed'],
  syncedTables: { calls: callSchema },
} as const satisfies ModuleContract;

export type TelephonyResponseCode = (typeof telephonyContract.responseCodes)[number];
