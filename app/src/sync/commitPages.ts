import type { SyncPage } from '@domkrat/core/sync/schemas';
import { isIncludedInCache, publishState } from './applyOperations';
import { applySyncPages } from './applySyncPages';
import { removeCachedRows, removeObsoleteCache, writeCache } from './cacheStorage';
import { removeOperations } from './outboxStorage';
import { removePages } from './pageStorage';
import { createEmptyCache, type Cache, type SyncContext } from './syncState';

async function replaceCache(context: SyncContext, cache: Cache): Promise<void> {
  await context.runCacheWrite(async () => {
    await removeObsoleteCache(context.storage);
    await removeCachedRows(context);
  });
  publishState(context, cache, context.store.getState().operations);
  context.onCacheReset();

  // A restore from backup can lower the revision, so a full sync supersedes all accepted edits.
  await removeOperations(context, ({ status }) => status === 'accepted');
}

/** The stored pages hold every row, so the screens do not wait for the chunks to be written. */
async function commitFullSync(
  context: SyncContext,
  { clockOffsetMs }: Cache,
  pages: readonly SyncPage[],
): Promise<void> {
  const { store } = context;
  const emptyCache = { ...createEmptyCache(), clockOffsetMs };
  const cache = applySyncPages(emptyCache, pages);

  const { cursor, schemaHash } = store.getState().cache;
  const isRepeatedWrite = cursor === cache.cursor && schemaHash === cache.schemaHash;
  if (!isRepeatedWrite) {
    await replaceCache(context, cache);
  }

  await context.runCacheWrite(async () => {
    await writeCache(context, cache, emptyCache.tables);
    await removePages(context, null, pages);
  });
  store.setState({ receivedPages: [] });
}

async function commitChanges(
  context: SyncContext,
  previousCache: Cache,
  pages: readonly SyncPage[],
): Promise<void> {
  const { store } = context;
  const cache = applySyncPages(previousCache, pages);

  // The cache is published only after it is stored, so a repeated write finds the same changed chunks.
  await context.runCacheWrite(async () => {
    await writeCache(context, cache, previousCache.tables);
    await removePages(context, previousCache.cursor, pages);
  });
  publishState(context, cache, store.getState().operations);
  store.setState({ receivedPages: [] });

  context.onChangesPulled(pages);
  await removeOperations(context, (operation) => isIncludedInCache(operation, cache));
}

/**
 * Applies the stored `pages` of a complete pull. After a failure they stay in `receivedPages`, and
 * repeating the commit is safe.
 */
export function commitPages(
  context: SyncContext,
  previousCache: Cache,
  pages: readonly SyncPage[],
): Promise<void> {
  return pages[0]?.reset_required
    ? commitFullSync(context, previousCache, pages)
    : commitChanges(context, previousCache, pages);
}
