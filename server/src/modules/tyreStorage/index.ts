import { listRowsByIds } from '../../database/rowsById';
import { tyreSets } from '../../database/schema/tyreStorage';
import type { ServerModule } from '../../serverModule';
import { addRetentionPeriod } from '../../syncSource';
import { tyreStorageRoutes } from './routes';

export const tyreStorageModule: ServerModule = {
  routes: tyreStorageRoutes,
  syncSources: [
    {
      name: 'tyre_sets',
      keyColumns: tyreSets,
      selectCacheExpiry: () => addRetentionPeriod(tyreSets.closed_at),
      loadRows: (context, ids) => listRowsByIds(context, tyreSets, ids),
    },
  ],
  mergeReferences: [
    { entity: 'client', table: tyreSets, column: tyreSets.client_id },
    { entity: 'vehicle', table: tyreSets, column: tyreSets.vehicle_id },
  ],
};
