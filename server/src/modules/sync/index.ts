import { DAY_MS } from '@domkrat/core/common/localTime';
import type { ServerModule } from '../../serverModule';
import { conflictSyncSource } from './conflictSyncSource';
import { pruneRowChanges } from './pruneRowChanges';

/** The registry adds the route, which needs the sync sources of all modules. */
export const syncModule: ServerModule = {
  syncSources: [conflictSyncSource],
  periodicTasks: [{ name: 'prune_row_changes', intervalMs: DAY_MS, run: pruneRowChanges }],
};
