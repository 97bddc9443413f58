import { DAY_MS } from '@domkrat/core/common/localTime';
import { editConflicts } from '../../database/schema/sync';
import type { ServerModule } from '../../serverModule';
import { deleteUncachedRows } from '../../writes/deleteUncachedRows';
import { conflictSyncSource } from './conflictSyncSource';
import { pruneRowChanges } from './pruneRowChanges';
import { writeStatusRoutes } from './writeStatusRoutes';

/** The registry adds `GET /sync`, which needs the sync sources of all modules. */
export const syncModule: ServerModule = {
  routes: writeStatusRoutes,
  syncSources: [conflictSyncSource],
  periodicTasks: [
    {
      name: 'delete_old_edit_conflicts',
      intervalMs: DAY_MS,
      run: (services) => deleteUncachedRows(services, editConflicts),
    },
    { name: 'prune_row_changes', intervalMs: DAY_MS, run: pruneRowChanges },
  ],
};
