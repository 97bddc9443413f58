import type { ModuleContract } from '../api/moduleContract';
import { tyreSetSchema } from './schemas';

export const tyreStorageContract = {
  responseCodes: ['tyre_storage_disabled', 'tyre_set_without_client'],
  syncedTables: { tyre_sets: tyreSetSchema },
} as const satisfies ModuleContract;

export type TyreStorageResponseCode = (typeof tyreStorageContract.responseCodes)[number];
