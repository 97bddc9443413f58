import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import { isEqual } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import { isDefiniteRejection } from '../../../api/ApiError';
import type { SyncState } from '../../../sync/syncState';
import { buildUnconfirmedWritesRequest } from './shiftRequests';

/**
 * Tells the server which money writes this phone has yet to resolve, so that a colleague does not
 * close the shift without them. Returns the function that stops the reporting.
 */
export function startWriteReporting(
  store: StoreApi<SyncState>,
  shiftId: string,
  sendWrite: (request: WriteRequest) => Promise<unknown>,
): () => void {
  let reportedKeys: string[] = [];
  let isSending = false;

  async function reportWrites(): Promise<void> {
    const { isOnline, unconfirmedWrites } = store.getState();
    const keys = unconfirmedWrites.map((write) => write.idempotencyKey);
    if (isSending || !isOnline || isEqual(keys, reportedKeys)) return;

    isSending = true;
    // Without a definite answer the next sync cycle repeats the report.
    const request = buildUnconfirmedWritesRequest(shiftId, keys);
    if (await sendWrite(request).then(() => true, isDefiniteRejection)) {
      reportedKeys = keys;
    }
    isSending = false;
  }

  return store.subscribe((state, previousState) => {
    if (state.completedCycleCount !== previousState.completedCycleCount) void reportWrites();
  });
}
