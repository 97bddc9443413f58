import type { SyncPage } from '@domkrat/core/sync/schemas';
import { isIncludedInCache, publishState } from './applyOperations';
import { applySyncPages } from './applySyncPages';
import { removeCachedRows, removeObsoleteCache, writeCache } from './cacheStorage';
import { removeOperations } from './outboxStorage';
import { removePages } from './pageStorage';
import { createEmptyCache, type Cache, type SyncContext } from './syncState';

/** Applies the stored `pages` of a complete pull. Repeating it after an interruption is safe. */
export async function commitPages(
  context: SyncContext,
  previousCache: Cache,
  pages: readonly SyncPage[],
): Promise<void> {
  const { store } = context;
  const isFullSync = pages[0]?.reset_required;
  const baseCache = isFullSync
    ? { ...createEmptyCache(), clockOffsetMs: previousCache.clockOffsetMs }
    : previousCache;
  const cache = applySyncPages(baseCache, pages);

  // The cache is published only after it is stored, so a failed write is repeated.
  await context.runCacheWrite(async () => {
    if (isFullSync) {
      await removeObsoleteCache(context.storage);
      await removeCachedRows(context);
    }
    await writeCache(context, cache, baseCache.tables);
    await removePages(context, previousCache.cursor, pages);
  });
  publishState(context, cache, store.getState().operations);
  store.setState({ receivedPages: [] });

  if (isFullSync) {
    context.onCacheReset();
  } else {
    context.onChangesPulled(pages);
  }

  // A restore from backup can lower the revision, so a full sync supersedes all accepted edits.
  await removeOperations(context, (operation) =>
    isFullSync ? operation.status === 'accepted' : isIncludedInCache(operation, cache),
  );
}
