import type { ModuleContract } from '../api/moduleContract';

export const partContract = {
  responseCodes: ['part_already_priced'],
  syncedTables: {},
} as const satisfies ModuleContract;

export type PartResponseCode = (typeof partContract.responseCodes)[number];
