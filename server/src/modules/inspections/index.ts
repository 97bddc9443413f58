import { listRowsByIds } from '../../database/rowsById';
import { inspections, inspectionTemplates } from '../../database/schema/inspections';
import type { ServerModule } from '../../serverModule';
import { addRetentionPeriod } from '../../syncSource';
import { listInspectionsByIds } from './queries';
import { inspectionRoutes } from './routes';

export const inspectionModule: ServerModule = {
  routes: inspectionRoutes,
  syncSources: [
    {
      name: 'inspection_templates',
      keyColumns: inspectionTemplates,
      loadRows: (context, ids) => listRowsByIds(context, inspectionTemplates, ids),
    },
    {
      name: 'inspections',
      keyColumns: inspections,
      selectCacheExpiry: () => addRetentionPeriod(inspections.updated_at),
      maxBatchRowCount: 100,
      loadRows: listInspectionsByIds,
    },
  ],
};
