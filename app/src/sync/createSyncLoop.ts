import { SECOND_MS } from '@domkrat/core/common/localTime';
import { delay, noop } from 'es-toolkit';
import { ApiError, isUpdateRequiredError } from '../api/ApiError';
import { pullChanges } from './pullChanges';
import { sendPendingOperations } from './sendPendingOperations';
import type { SyncContext } from './syncState';

const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;
const BACKGROUND_INTERVAL_MS = 300 * SECOND_MS;

export interface SyncLoop {
  runLoop: () => Promise<void>;
  stopLoop: () => void;
  /** Ends the current long poll or retry delay and starts a new cycle. */
  wakeLoop: () => void;
  /** Long polling runs only in the foreground. */
  setForeground: (isForeground: boolean) => void;
}

/** Each cycle sends the outbox and then pulls, so a pulled row never includes a pending edit. */
export function createSyncLoop(context: SyncContext): SyncLoop {
  const { store } = context;
  const stopController = new AbortController();
  let wakeController = new AbortController();
  let isForeground = true;
  let failureCount = 0;

  function finishCycle(syncError: unknown): void {
    failureCount = syncError ? failureCount + 1 : 0;
    store.setState(({ isUpdateRequired, completedCycleCount }) => ({
      syncError,
      isOnline: !(syncError instanceof ApiError && syncError.status === 0),
      isUpdateRequired:
        Boolean(syncError) && (isUpdateRequired || isUpdateRequiredError(syncError)),
      completedCycleCount: completedCycleCount + 1,
    }));
  }

  async function runCycle(longPollSignal: AbortSignal | undefined): Promise<void> {
    const stopSignal = stopController.signal;
    const { receivedPages } = store.getState();

    try {
      await sendPendingOperations(context, stopSignal);
      await pullChanges(context, { stopSignal, longPollSignal });
      finishCycle(null);
    } catch (error) {
      // A pull that advances is resumed without a growing delay.
      if (store.getState().receivedPages !== receivedPages) {
        failureCount = 0;
      }
      if (!longPollSignal?.aborted && !stopSignal.aborted) {
        finishCycle(error);
      }
    }
  }

  function getPauseMs(): number {
    if (failureCount > 0) {
      return Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    }
    return isForeground ? 0 : BACKGROUND_INTERVAL_MS;
  }

  return {
    async runLoop() {
      let canLongPoll = false;

      while (!stopController.signal.aborted) {
        wakeController = new AbortController();
        const wakeSignal = wakeController.signal;

        await runCycle(canLongPoll ? wakeSignal : undefined);
        if (getPauseMs() > 0) {
          await delay(getPauseMs(), { signal: wakeSignal }).catch(noop);
        }

        // After a wake-up or a failure the user awaits the result, so the pull is immediate.
        canLongPoll = isForeground && failureCount === 0 && !wakeSignal.aborted;
      }
    },

    stopLoop() {
      stopController.abort();
      wakeController.abort();
    },

    wakeLoop: () => wakeController.abort(),

    setForeground(value) {
      isForeground = value;
      wakeController.abort();
    },
  };
}
