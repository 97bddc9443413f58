import type { ModuleContract } from '../api/moduleContract';
import { editConflictSchema } from './conflicts';

export const syncContract = {
  responseCodes: [],
  syncedTables: { edit_conflicts: editConflictSchema },
} as const satisfies ModuleContract;
