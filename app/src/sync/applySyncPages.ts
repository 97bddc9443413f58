import { addMilliseconds } from '@domkrat/core/common/localTime';
import type { CachedRow, SyncPage } from '@domkrat/core/sync/schemas';
import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@domkrat/core/sync/syncedTables';
import type { ChangedIds } from './cacheStorage';
import { mentionsId, type Operation } from './operation';
import type { Cache } from './syncState';
import { listRows, TablesDraft } from './tables';

export interface CacheUpdate {
  cache: Cache;
  changedIds: ChangedIds;
}

function applyTableChanges<Name extends SyncedTableName>(
  draft: TablesDraft,
  name: Name,
  page: SyncPage,
): string[] {
  const rows = page.changes[name] ?? [];
  const deletedIds = (page.deletions[name] ?? []).filter((id) => draft.tables[name].has(id));

  rows.forEach((row) => draft.setRow(name, row));
  deletedIds.forEach((id) => draft.deleteRow(name, id));

  return [...rows.map((row) => row.id), ...deletedIds];
}

/** Applies all pages of one pull together, because one revision can span pages. */
export function applySyncPages(baseCache: Cache, pages: readonly SyncPage[]): CacheUpdate {
  const draft = new TablesDraft(baseCache.tables);
  const changedIds: ChangedIds = {};
  for (const name of SYNCED_TABLE_NAMES) {
    changedIds[name] = pages.flatMap((page) => applyTableChanges(draft, name, page));
  }

  const cache = { ...baseCache, tables: draft.tables };
  for (const page of pages) {
    cache.cursor = page.cursor;
    cache.revision = page.revision;
    cache.serverTime = page.server_time;
    cache.revenueByDate = page.revenue_by_date ?? cache.revenueByDate;
  }

  return { cache, changedIds };
}

function listExpiredIds(table: ReadonlyMap<string, CachedRow>, serverTime: string): string[] {
  return listRows(table)
    .filter((row) => row.cached_until !== undefined && row.cached_until < serverTime)
    .map((row) => row.id);
}

/** Removes the rows that have left the cached set and that no operation refers to. */
export function evictExpiredRows(cache: Cache, operations: readonly Operation[]): CacheUpdate {
  const serverTime = addMilliseconds(Date.now(), cache.clockOffsetMs);
  const draft = new TablesDraft(cache.tables);
  const changedIds: ChangedIds = {};

  for (const name of SYNCED_TABLE_NAMES) {
    const ids = listExpiredIds(cache.tables[name], serverTime).filter(
      (id) => !operations.some((operation) => mentionsId(operation, id)),
    );
    ids.forEach((id) => draft.deleteRow(name, id));
    changedIds[name] = ids;
  }

  return { cache: { ...cache, tables: draft.tables }, changedIds };
}
