import { addMilliseconds } from '@domkrat/core/common/localTime';
import type { CachedRow, SyncPage } from '@domkrat/core/sync/schemas';
import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@domkrat/core/sync/syncedTables';
import { mentionsId, type Operation } from './operation';
import type { Cache } from './syncState';
import { getChunks, TablesDraft } from './tables';

function applyTableChanges<Name extends SyncedTableName>(
  draft: TablesDraft,
  name: Name,
  page: SyncPage,
): void {
  page.changes[name]?.forEach((row) => draft.setRow(name, row));
  page.deletions[name]?.forEach((id) => draft.deleteRow(name, id));
}

/** Applies all pages of one pull together, because one revision can span pages. */
export function applySyncPages(baseCache: Cache, pages: readonly SyncPage[]): Cache {
  const draft = new TablesDraft(baseCache.tables);
  const cache = { ...baseCache, tables: draft.tables };

  for (const page of pages) {
    SYNCED_TABLE_NAMES.forEach((name) => applyTableChanges(draft, name, page));
    cache.cursor = page.cursor;
    cache.revision = page.revision;
    cache.serverTime = page.server_time;
    cache.revenueByDate = page.revenue_by_date ?? cache.revenueByDate;
  }
  return cache;
}

function listExpiredIds(table: ReadonlyMap<string, CachedRow>, serverTime: string): string[] {
  function isExpired(expiry: string | undefined): boolean {
    return expiry !== undefined && expiry < serverTime;
  }

  return [...getChunks(table).values()]
    .filter((chunk) => isExpired(chunk.getSummary().earliestExpiry))
    .flatMap((chunk) => chunk.listRows().filter((row) => isExpired(row.cached_until)))
    .map((row) => row.id);
}

/** Removes the rows that have left the cached set and that no operation refers to. */
export function evictExpiredRows(cache: Cache, operations: readonly Operation[]): Cache {
  const serverTime = addMilliseconds(Date.now(), cache.clockOffsetMs);
  const draft = new TablesDraft(cache.tables);

  for (const name of SYNCED_TABLE_NAMES) {
    listExpiredIds(cache.tables[name], serverTime)
      .filter((id) => !operations.some((operation) => mentionsId(operation, id)))
      .forEach((id) => draft.deleteRow(name, id));
  }

  const isChanged = SYNCED_TABLE_NAMES.some((name) => draft.tables[name] !== cache.tables[name]);
  return isChanged ? { ...cache, tables: draft.tables } : cache;
}
