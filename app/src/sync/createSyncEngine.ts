import { SECOND_MS } from '@domkrat/core/common/localTime';
import type { StoreApi } from 'zustand/vanilla';
import { publishState } from './applyOperations';
import { evictExpiredRows } from './applySyncPages';
import { readCache, writeCache } from './cacheStorage';
import { createOutbox, type Outbox } from './createOutbox';
import { createSyncLoop } from './createSyncLoop';
import { createOnlineWrites, readUnconfirmedWrites, type OnlineWrites } from './onlineWrites';
import { readOperations } from './outboxStorage';
import {
  createEmptyCache,
  createSyncStore,
  waitForState,
  type SyncDependencies,
  type SyncState,
} from './syncState';

const REFRESH_TIMEOUT_MS = 15 * SECOND_MS;

/** The cache, the outbox and the loop that synchronises them, for one employee. */
export interface SyncEngine extends Outbox, OnlineWrites {
  store: StoreApi<SyncState>;
  loadStoredState: () => Promise<void>;
  /** Resolves after `stopLoop`, when the last request has finished. */
  runLoop: () => Promise<void>;
  stopLoop: () => void;
  /** Starts a cycle at once and resolves when a cycle ends. */
  refreshCache: () => Promise<unknown>;
  setForeground: (isForeground: boolean) => void;
  reportConnectivity: (isConnected: boolean) => void;
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { storage, employeeId } = dependencies;
  const store = createSyncStore();
  const context = { ...dependencies, store };
  const { wakeLoop, ...loop } = createSyncLoop(context);

  return {
    ...loop,
    ...createOutbox(context, wakeLoop),
    ...createOnlineWrites(context, wakeLoop),
    store,

    async loadStoredState() {
      const [storedCache, operations, unconfirmedWrites] = await Promise.all([
        // The server has every cached row, so an unreadable cache is replaced by a full sync.
        readCache(storage, employeeId).catch(createEmptyCache),
        readOperations(context),
        readUnconfirmedWrites(context),
      ]);

      const { cache, changedIds } = evictExpiredRows(storedCache, operations);
      store.setState({ unconfirmedWrites });
      publishState(context, cache, operations);
      await writeCache(storage, employeeId, cache, changedIds);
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
