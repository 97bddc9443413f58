import { and, gt, sql } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import type { SyncSource } from '../../syncSource';
import { SYNC_PAGE_SIZE, type RowSelection, type SyncCursor } from './syncCursor';

async function listCachedRowIds(
  context: EmployeeContext,
  { keyColumns, matchCachedRows, selectCacheExpiry }: SyncSource,
  lastId: string | undefined,
  limit: number,
): Promise<string[]> {
  const rows = await context.database
    .select({ id: sql<string>`${keyColumns.id}` })
    .from(keyColumns.id.table)
    .where(
      and(
        matchTenant(context, keyColumns),
        lastId === undefined ? undefined : gt(keyColumns.id, lastId),
        matchCachedRows?.(context),
        selectCacheExpiry && sql`(${selectCacheExpiry(context)} < ${context.now}) is not true`,
      ),
    )
    .orderBy(keyColumns.id)
    .limit(limit);

  return rows.map((row) => row.id);
}

/**
 * Selects the next page of the cached set, table by table. `cursor.revision` stays at the revision
 * of the first page, so the changes made during the snapshot follow it.
 */
export async function selectSnapshotRows(
  context: EmployeeContext,
  sources: SyncSource[],
  { snapshotKey, ...cursor }: SyncCursor,
  currentRevision: number,
): Promise<RowSelection> {
  const idsByTable: RowSelection['idsByTable'] = {};
  const startIndex = snapshotKey ? sources.findIndex(({ name }) => name === snapshotKey.table) : 0;
  let remainingCount = SYNC_PAGE_SIZE;

  for (const source of sources.slice(startIndex)) {
    const previousId = source.name === snapshotKey?.table ? snapshotKey.id : undefined;
    const ids = await listCachedRowIds(context, source, previousId, remainingCount);
    idsByTable[source.name] = ids;
    remainingCount -= ids.length;

    const lastId = ids.at(-1);
    if (remainingCount === 0 && lastId) {
      const nextCursor = { ...cursor, snapshotKey: { table: source.name, id: lastId } };
      return { idsByTable, nextCursor, hasMore: true };
    }
  }

  return { idsByTable, nextCursor: cursor, hasMore: currentRevision > cursor.revision };
}
