import { SECOND_MS } from '@domkrat/core/common/localTime';
import { noop } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import { applyOperations } from './applyOperations';
import { createOutbox, type Outbox } from './createOutbox';
import { createSyncLoop } from './createSyncLoop';
import { loadStoredState } from './loadStoredState';
import { createOnlineWrites, type OnlineWrites } from './onlineWrites';
import type { Operation } from './operation';
import { createSyncStore, waitForState, type SyncDependencies, type SyncState } from './syncState';
import type { Tables } from './tables';

const REFRESH_TIMEOUT_MS = 15 * SECOND_MS;

/** The cache, the outbox and the loop that synchronises them, for one employee. */
export interface SyncEngine extends Outbox, OnlineWrites {
  store: StoreApi<SyncState>;
  applyOperations: (tables: Tables, operations: readonly Operation[]) => Tables;
  loadStoredState: () => Promise<void>;
  /** Resolves after `stopLoop`, when the last request has finished. */
  runLoop: () => Promise<void>;
  stopLoop: () => void;
  /** Stops the loop, and resolves when the stored cache can be deleted or opened again. */
  closeCache: () => Promise<void>;
  /** Starts a cycle at once and resolves when a cycle ends. */
  refreshCache: () => Promise<unknown>;
  setForeground: (isForeground: boolean) => void;
  reportConnectivity: (isConnected: boolean) => void;
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const store = createSyncStore();
  let isCacheClosed = false;
  let lastCacheWrite = Promise.resolve();

  async function runCacheWrite(write: () => Promise<void>): Promise<void> {
    if (!isCacheClosed) {
      lastCacheWrite = write();
      await lastCacheWrite;
    }
  }

  const context = { ...dependencies, store, runCacheWrite };
  const { wakeLoop, ...loop } = createSyncLoop(context);

  return {
    ...loop,
    ...createOutbox(context, wakeLoop),
    ...createOnlineWrites(context, wakeLoop),
    store,
    applyOperations: (tables, operations) => applyOperations(tables, operations, context),
    loadStoredState: () => loadStoredState(context),

    async closeCache() {
      isCacheClosed = true;
      loop.stopLoop();
      await lastCacheWrite.catch(noop);
    },

    refreshCache() {
      const { completedCycleCount } = store.getState();
      wakeLoop();
      return waitForState(
        store,
        REFRESH_TIMEOUT_MS,
        (state) => state.completedCycleCount > completedCycleCount,
      );
    },

    reportConnectivity(isConnected) {
      if (!isConnected) {
        store.setState({ isOnline: false });
      }
      wakeLoop();
    },
  };
}
