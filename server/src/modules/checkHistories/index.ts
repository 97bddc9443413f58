import { groupResultsByVisit } from '@domkrat/core/inspections/checkHistory';
import { sql } from 'drizzle-orm';
import { listRowsByIds } from '../../database/rowsById';
import { checkHistories } from '../../database/schema/inspections';
import type { ServerModule } from '../../serverModule';
import { mergeCheckHistories } from './rebuildCheckHistory';

export const checkHistoryModule: ServerModule = {
  syncSources: [
    {
      name: 'check_histories',
      keyColumns: checkHistories,
      selectCacheExpiry: () => sql`(${checkHistories.updated_at} + interval '2 years')`,
      async loadRows(context, ids) {
        const histories = await listRowsByIds(context, checkHistories, ids);
        return histories.map(({ id, revision, results }) => ({
          id,
          revision,
          visits: groupResultsByVisit(results),
        }));
      },
    },
  ],
  mergeReferences: [
    {
      entity: 'vehicle',
      table: checkHistories,
      column: checkHistories.id,
      moveRows: mergeCheckHistories,
    },
  ],
};
