import { hasPermission } from '@domkrat/core/employees/permissions';
import type { RowFormat, SyncPage } from '@domkrat/core/sync/schemas';
import { eq, sql } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { definePreparedQuery } from '../../database/connection';
import { encodeCursor } from '../../database/pagination';
import { organisations } from '../../database/schema/organisations';
import { syncCheckpoints } from '../../database/schema/sync';
import type { SyncSource } from '../../syncSource';
import { getRecentRevenue } from '../dashboard/queries';
import { fillPage } from './fillPage';
import { selectChangedRows } from './selectChangedRows';
import { countCachedRows, selectSnapshotRows } from './selectSnapshotRows';
import { calculateCursorScope, isCursorInHistory, signCursor, type SyncCursor } from './syncCursor';

/** Any of the changed rows can be an order, and more orders would exceed a page. */
const MAX_BATCH_CHANGE_COUNT = 250;

const prepareRevisionSelect = definePreparedQuery((database) =>
  database
    .select({
      revision: organisations.current_revision,
      historyId: organisations.history_id,
      prunedRevision: syncCheckpoints.pruned_revision,
    })
    .from(organisations)
    .leftJoin(syncCheckpoints, eq(syncCheckpoints.org_id, organisations.id))
    .where(eq(organisations.id, sql.placeholder('orgId')))
    .prepare('select_current_revision'),
);

/** `context.database` must be a snapshot transaction, so that the rows match the revision. */
export async function readSyncPage(
  context: EmployeeContext,
  allSources: SyncSource[],
  requestedCursor: SyncCursor | undefined,
  format: RowFormat,
): Promise<SyncPage> {
  const sources = allSources.filter(({ permission = 'authenticated' }) =>
    hasPermission(context.permissions, permission),
  );
  const [organisation] = await prepareRevisionSelect(context.database).execute({
    orgId: context.organisation.id,
  });
  const currentRevision = organisation?.revision ?? 0;
  const history = { id: organisation?.historyId, revision: currentRevision };

  const scope = calculateCursorScope(context);
  const canResume =
    requestedCursor?.scope === scope &&
    requestedCursor.revision >= (organisation?.prunedRevision ?? 0) &&
    requestedCursor.revision <= currentRevision &&
    isCursorInHistory(context.organisation, requestedCursor);
  const cursor = canResume ? requestedCursor : { scope, revision: currentRevision };

  const isIncremental = canResume && !cursor.snapshotKey;
  const { tableNames, nextCursor, hasMore, changes, deletions } = await fillPage(
    context,
    sources,
    cursor,
    format,
    (batchCursor, limit) =>
      isIncremental
        ? selectChangedRows(
            context,
            batchCursor,
            currentRevision,
            Math.min(limit, MAX_BATCH_CHANGE_COUNT),
          )
        : selectSnapshotRows(context, sources, batchCursor, currentRevision, limit),
  );

  const isRevenueOutdated = !canResume || tableNames.includes('finance_daily_totals');
  const revenue_by_date = isRevenueOutdated ? await getRecentRevenue(context) : undefined;

  return {
    changes: {},
    [format === 'packed' ? 'packed_changes' : 'changes']: changes,
    deletions,
    revenue_by_date,
    changed_tables: isIncremental ? tableNames : [],
    total_row_count: !canResume && hasMore ? await countCachedRows(context, sources) : undefined,
    revision: nextCursor.revision,
    cursor: encodeCursor({ ...nextCursor, history, signature: signCursor(context, nextCursor) }),
    has_more: hasMore,
    reset_required: requestedCursor !== undefined && !canResume,
    server_time: context.services.clock.now().toISOString(),
  };
}
