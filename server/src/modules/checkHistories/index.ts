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
      loadRows: (context, ids) => listRowsByIds(context, checkHistories, ids),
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
