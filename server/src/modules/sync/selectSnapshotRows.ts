import { and, gt, sql, type SQL } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import type { SyncSource } from '../../syncSource';
import type { RowSelection, SyncCursor } from './syncCursor';

function matchCachedSet(
  context: EmployeeContext,
  { keyColumns, matchCachedRows, selectCacheExpiry }: SyncSource,
): SQL | undefined {
  return and(
    matchTenant(context, keyColumns),
    matchCachedRows?.(context),
    selectCacheExpiry && sql`(${selectCacheExpiry(context)} < ${context.now}) is not true`,
  );
}

export async function countCachedRows(
  context: EmployeeContext,
  sources: SyncSource[],
): Promise<number> {
  const tableCounts = sources.map((source) =>
    context.database.$count(source.keyColumns.id.table, matchCachedSet(context, source)),
  );
  const { rows } = await context.database.execute(
    sql`select ${sql.join(tableCounts, sql` + `)} as row_count`,
  );
  return Number(rows[0]?.row_count);
}

async function listCachedRowIds(
  context: EmployeeContext,
  source: SyncSource,
  lastId: string | undefined,
  limit: number,
): Promise<string[]> {
  const { id } = source.keyColumns;
  const rows = await context.database
    .select({ id })
    .from(id.table)
    .where(and(matchCachedSet(context, source), lastId === undefined ? undefined : gt(id, lastId)))
    .orderBy(id)
    .limit(limit);

  return rows.map((row) => row.id as string);
}

/**
 * Selects the next rows of the cached set, table by table. `cursor.revision` stays at the revision
 * of the first page, so the changes made during the snapshot follow it.
 */
export async function selectSnapshotRows(
  context: EmployeeContext,
  sources: SyncSource[],
  { snapshotKey, ...cursor }: SyncCursor,
  currentRevision: number,
  limit: number,
): Promise<RowSelection> {
  const idsByTable: RowSelection['idsByTable'] = {};
  const startIndex = snapshotKey ? sources.findIndex(({ name }) => name === snapshotKey.table) : 0;
  let remainingCount = limit;

  for (const source of sources.slice(startIndex)) {
    const previousId = source.name === snapshotKey?.table ? snapshotKey.id : undefined;
    const sourceLimit = Math.min(remainingCount, source.maxBatchRowCount ?? limit);
    const ids = await listCachedRowIds(context, source, previousId, sourceLimit);
    idsByTable[source.name] = ids;
    remainingCount -= ids.length;

    const lastId = ids.at(-1);
    if (ids.length === sourceLimit && lastId) {
      const nextCursor = { ...cursor, snapshotKey: { table: source.name, id: lastId } };
      return { idsByTable, nextCursor, hasMore: true };
    }
  }

  return { idsByTable, nextCursor: cursor, hasMore: currentRevision > cursor.revision };
}
