import { hasPermission } from '@domkrat/core/employees/permissions';
import type { SyncPage } from '@domkrat/core/sync/schemas';
import { eq, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { EmployeeContext } from '../../context';
import { definePreparedQuery } from '../../database/connection';
import { encodeCursor } from '../../database/pagination';
import { organisations } from '../../database/schema/organisations';
import type { SyncSource } from '../../syncSource';
import { getRecentRevenue } from '../dashboard/queries';
import { loadSourceRows } from './loadSourceRows';
import { selectChangedRows } from './selectChangedRows';
import { selectSnapshotRows } from './selectSnapshotRows';
import { calculateCursorScope, type RowSelection, type SyncCursor } from './syncCursor';

const prepareRevisionSelect = definePreparedQuery((database) =>
  database
    .select({ revision: organisations.current_revision })
    .from(organisations)
    .where(eq(organisations.id, sql.placeholder('orgId')))
    .prepare('select_current_revision'),
);

async function loadSelectedRows(
  context: EmployeeContext,
  sources: SyncSource[],
  { idsByTable }: RowSelection,
): Promise<Pick<SyncPage, 'changes' | 'deletions'>> {
  const changes: Record<string, unknown[]> = {};
  const deletions: SyncPage['deletions'] = {};

  for (const source of sources) {
    const ids = idsByTable[source.name];
    if (!ids?.length) continue;

    const rows = await loadSourceRows(context, source, ids);
    const missingIds = difference(
      ids,
      rows.map((row) => row.id),
    );
    if (rows.length > 0) changes[source.name] = rows;
    if (missingIds.length > 0) deletions[source.name] = missingIds;
  }

  return { changes, deletions };
}

/** `context.database` must be a snapshot transaction, so that the rows match the revision. */
export async function readSyncPage(
  context: EmployeeContext,
  allSources: SyncSource[],
  requestedCursor: SyncCursor | undefined,
): Promise<SyncPage> {
  const sources = allSources.filter(({ permission = 'authenticated' }) =>
    hasPermission(context.permissions, permission),
  );
  const [organisation] = await prepareRevisionSelect(context.database).execute({
    orgId: context.organisation.id,
  });
  const currentRevision = organisation?.revision ?? 0;

  const scope = calculateCursorScope(context);
  const canResume = requestedCursor?.scope === scope && requestedCursor.revision <= currentRevision;
  const cursor = canResume ? requestedCursor : { scope, revision: currentRevision };

  const selection =
    canResume && !cursor.snapshotKey
      ? await selectChangedRows(context, cursor, currentRevision)
      : await selectSnapshotRows(context, sources, cursor, currentRevision);
  const rows = await loadSelectedRows(context, sources, selection);

  // Each payment stamps its shift, so revenue can change only together with cash_shifts.
  const isRevenueOutdated = !canResume || 'cash_shifts' in selection.idsByTable;
  const revenue_by_date = isRevenueOutdated ? await getRecentRevenue(context) : undefined;

  return {
    ...rows,
    revenue_by_date,
    revision: selection.nextCursor.revision,
    cursor: encodeCursor(selection.nextCursor),
    has_more: selection.hasMore,
    reset_required: requestedCursor !== undefined && !canResume,
    server_time: context.services.clock.now().toISOString(),
  };
}
