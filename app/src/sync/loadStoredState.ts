import type { SyncPage } from '@domkrat/core/sync/schemas';
import { publishState } from './applyOperations';
import { evictExpiredRows } from './applySyncPages';
import { readCache, writeCache } from './cacheStorage';
import { commitPages } from './commitPages';
import { readUnconfirmedWrites } from './onlineWrites';
import { readOperations } from './outboxStorage';
import { isPullComplete, readPages } from './pageStorage';
import { createEmptyCache, type Cache, type SyncContext } from './syncState';

async function readCacheAndPages(context: SyncContext): Promise<[Cache, SyncPage[]]> {
  try {
    const cache = await readCache(context);
    return [cache, await readPages(context, cache.cursor)];
  } catch {
    // The server has every cached row, so an unreadable cache is replaced by a full sync.
    return [createEmptyCache(), []];
  }
}

async function repeatCommit(
  context: SyncContext,
  storedCache: Cache,
  pages: readonly SyncPage[],
): Promise<void> {
  try {
    await commitPages(context, storedCache, pages);
  } catch (error) {
    // The loop lacks `storedCache`, to which pages of changes apply, so it must start a full sync.
    if (!pages[0]?.reset_required) context.store.setState({ receivedPages: [] });
    throw error;
  }
}

export async function loadStoredState(context: SyncContext): Promise<void> {
  const [[storedCache, receivedPages], operations, unconfirmedWrites] = await Promise.all([
    readCacheAndPages(context),
    readOperations(context),
    readUnconfirmedWrites(context),
  ]);
  const lastServerTime = receivedPages.at(-1)?.server_time ?? storedCache.serverTime;
  context.store.setState({ operations, unconfirmedWrites, receivedPages, lastServerTime });

  // The pages of a complete pull remain only when the app ended while it was writing them.
  if (isPullComplete(receivedPages)) {
    await repeatCommit(context, storedCache, receivedPages);
    return;
  }

  const cache = evictExpiredRows(storedCache, operations);
  publishState(context, cache, operations);
  if (cache !== storedCache) {
    await context.runCacheWrite(() => writeCache(context, cache, storedCache.tables));
  }
}
