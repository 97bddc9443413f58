import { buildRequest } from '@domkrat/core/api/buildRequest';
import { SECOND_MS } from '@domkrat/core/common/localTime';
import { syncEndpoints } from '@domkrat/core/sync/endpoints';
import { MAX_LONG_POLL_SECONDS, type SyncPage } from '@domkrat/core/sync/schemas';
import { isIncludedInCache, publishState } from './applyOperations';
import { applySyncPages } from './applySyncPages';
import { CACHE_SCHEMA_HASH } from './cacheSchemaHash';
import { clearStoredCache, writeCache } from './cacheStorage';
import { removeOperations } from './outboxStorage';
import { createEmptyCache, type SyncContext } from './syncState';

// Latency makes each measurement differ, so a smaller change of the offset is ignored.
const CLOCK_OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

export interface PullSignals {
  stopSignal: AbortSignal;
  /** Makes the first request a long poll, which this signal aborts. */
  longPollSignal?: AbortSignal;
}

async function fetchPages(
  { api }: SyncContext,
  cursor: string | null,
  { stopSignal, longPollSignal }: PullSignals,
): Promise<{ pages: SyncPage[]; lastPage: SyncPage }> {
  const query = {
    since: cursor ?? undefined,
    timeout_seconds: longPollSignal ? MAX_LONG_POLL_SECONDS : 0,
  };
  let lastPage = await api.readData(
    buildRequest(syncEndpoints.getSyncPage, { query }),
    longPollSignal ?? stopSignal,
  );
  let pages = [lastPage];

  while (lastPage.has_more) {
    lastPage = await api.readData(
      buildRequest(syncEndpoints.getSyncPage, { query: { since: lastPage.cursor } }),
      stopSignal,
    );
    pages = lastPage.reset_required ? [lastPage] : [...pages, lastPage];
  }

  return { pages, lastPage };
}

function measureClockOffset(page: SyncPage, previousOffsetMs: number): number {
  const offsetMs = Date.parse(page.server_time) - Date.now();
  return Math.abs(offsetMs - previousOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS
    ? offsetMs
    : previousOffsetMs;
}

export async function pullChanges(context: SyncContext, signals: PullSignals): Promise<void> {
  const { store, storage, employeeId } = context;
  const previousCache = store.getState().cache;
  // The cache of another app version can lack a table. It stays readable until it is replaced.
  const cursor = previousCache.schemaHash === CACHE_SCHEMA_HASH ? previousCache.cursor : null;

  const { pages, lastPage } = await fetchPages(context, cursor, signals);
  const clockOffsetMs = measureClockOffset(lastPage, previousCache.clockOffsetMs);
  const isUnchanged = lastPage.cursor === cursor && clockOffsetMs === previousCache.clockOffsetMs;
  if (isUnchanged || signals.stopSignal.aborted) {
    return;
  }

  const isFullSync = cursor === null || pages.some((page) => page.reset_required);
  const baseCache = isFullSync ? createEmptyCache() : previousCache;
  const { cache, changedIds } = applySyncPages({ ...baseCache, clockOffsetMs }, pages);

  // The cache is published only after it is stored, so a failed write is pulled again.
  if (isFullSync) {
    await clearStoredCache(storage);
  }
  await writeCache(storage, employeeId, cache, changedIds);
  publishState(context, cache, store.getState().operations);
  if (isFullSync) {
    context.onCacheReset();
  }

  // A restore from backup can lower the revision, so a full sync supersedes all accepted edits.
  await removeOperations(context, (operation) =>
    isFullSync ? operation.status === 'accepted' : isIncludedInCache(operation, cache),
  );
}
