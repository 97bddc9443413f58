import type { ModuleContract } from '../api/moduleContract';

export const partContract = {
  responseCodes: ['part_already_priced', 'part_price_required'],
  syncedTables: {},
} as const satisfies ModuleContract;

export type PartResponseCode = (typeof partContract.responseCodes)[number];
