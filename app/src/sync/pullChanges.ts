import { buildRequest } from '@domkrat/core/api/buildRequest';
import { SECOND_MS } from '@domkrat/core/common/localTime';
import { syncEndpoints } from '@domkrat/core/sync/endpoints';
import { MAX_LONG_POLL_SECONDS, type RowFormat, type SyncPage } from '@domkrat/core/sync/schemas';
import { delay, noop } from 'es-toolkit';
import { CACHE_SCHEMA_HASH } from './cacheSchemaHash';
import { commitPages } from './commitPages';
import { isPullComplete, writePage } from './pageStorage';
import type { SyncContext, SyncState } from './syncState';
import { unpackPage } from './unpackPage';

// Latency makes each measurement differ, so a smaller change of the offset is ignored.
const CLOCK_OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

export interface PullSignals {
  stopSignal: AbortSignal;
  /** Makes the first request a long poll, which this signal aborts. */
  longPollSignal?: AbortSignal;
}

function getNextCursor({ cache, receivedPages }: SyncState): string | null {
  // The cache of another app version can lack a table. It stays readable until it is replaced.
  const cacheCursor = cache.schemaHash === CACHE_SCHEMA_HASH ? cache.cursor : null;
  return receivedPages.at(-1)?.cursor ?? cacheCursor;
}

/** In the returned page, `reset_required` marks the start of any full sync. */
async function fetchPage(
  { api }: SyncContext,
  cursor: string | null,
  format: RowFormat,
  { stopSignal, longPollSignal }: PullSignals,
): Promise<SyncPage> {
  const query = {
    since: cursor ?? undefined,
    timeout_seconds: longPollSignal ? MAX_LONG_POLL_SECONDS : 0,
    format,
  };
  const page = await api.readData(
    buildRequest(syncEndpoints.getSyncPage, { query }),
    longPollSignal ?? stopSignal,
  );

  return { ...page, reset_required: page.reset_required || cursor === null };
}

function measureClockOffset(page: SyncPage, previousOffsetMs: number): number {
  const offsetMs = Date.parse(page.server_time) - Date.now();
  return Math.abs(offsetMs - previousOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS
    ? offsetMs
    : previousOffsetMs;
}

/** Continues after `receivedPages`, so a failure costs only the page that was in transit. */
export async function pullChanges(context: SyncContext, signals: PullSignals): Promise<void> {
  const { store } = context;
  const { stopSignal } = signals;
  const { cache } = store.getState();
  let { receivedPages } = store.getState();
  let { clockOffsetMs } = cache;
  let pageRequest: Promise<SyncPage> | undefined;

  while (!isPullComplete(receivedPages)) {
    const cursor = getNextCursor(store.getState());
    const isFirstPage = receivedPages.length === 0;
    // Most pulls are one page of a few rows, for which packing saves nothing.
    pageRequest ??= isFirstPage
      ? fetchPage(context, cursor, 'plain', signals)
      : fetchPage(context, cursor, 'packed', { stopSignal });
    const page: SyncPage = await pageRequest;
    store.setState({ lastServerTime: page.server_time });

    clockOffsetMs = measureClockOffset(page, cache.clockOffsetMs);
    const isUnchanged =
      isFirstPage && page.cursor === cursor && clockOffsetMs === cache.clockOffsetMs;
    if (isUnchanged || stopSignal.aborted) {
      return;
    }

    // The next page downloads while `page` is stored. The next iteration throws its error.
    pageRequest = page.has_more
      ? fetchPage(context, page.cursor, 'packed', { stopSignal })
      : undefined;
    if (pageRequest) {
      pageRequest.catch(noop);
      // Axios sends a request asynchronously, so it would wait until `page` is serialised.
      await delay(0);
    }

    await context.runCacheWrite(() => writePage(context, cursor, page));
    receivedPages = [...(page.reset_required ? [] : receivedPages), unpackPage(page)];
    store.setState({ receivedPages, syncError: null, isOnline: true });
  }

  await commitPages(context, { ...cache, clockOffsetMs }, receivedPages);
}
