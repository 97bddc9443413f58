import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type { WriteResponse } from '@domkrat/core/api/envelope';
import type { RevenueByDate } from '@domkrat/core/dashboard/schemas';
import type { SyncPage } from '@domkrat/core/sync/schemas';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/createApiClient';
import { CACHE_SCHEMA_HASH } from './cacheSchemaHash';
import type { KeyValueStorage } from './keyValueStorage';
import type { Operation, OperationDefinition } from './operation';
import { createEmptyTables, type Tables } from './tables';

/** The server's data as of `revision`. */
export interface Cache {
  tables: Tables;
  /** The `CACHE_SCHEMA_HASH` of the app that ran the last full sync. */
  schemaHash: string;
  /** Null before the first sync. */
  cursor: string | null;
  revision: number;
  /** Null without `revenue.view`. */
  revenueByDate: RevenueByDate | null;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  /** The server's time of the last page. Null before the first sync. */
  serverTime: string | null;
}

/** A write that moves money and has no definite answer yet. */
export interface UnconfirmedWrite<Data = unknown> {
  scope: string;
  idempotencyKey: string;
  request: WriteRequest<Data>;
  description: string;
  /** The change of a cash payment, which the request does not hold. */
  changeAmount?: number;
}

export interface SyncState {
  cache: Cache;
  operations: readonly Operation[];
  /** The rejected operation whose form is open. */
  repairedOperation: Operation | null;
  /** What screens show: `cache.tables` with the outbox applied. */
  tables: Tables;
  unconfirmedWrites: readonly UnconfirmedWrite[];
  /** The pages of the pull in progress. They reach `cache` together, after the last one. */
  receivedPages: readonly SyncPage[];
  /** No edit is dated before it, whatever the device's clock shows. */
  lastServerTime: string | null;
  isOnline: boolean;
  /** The failure of the last sync cycle; null after a success. */
  syncError: unknown;
  /** Set when the server refuses the app's version, and cleared only by a successful cycle. */
  isUpdateRequired: boolean;
  completedCycleCount: number;
}

export interface SyncDependencies {
  employeeId: string;
  api: ApiClient;
  storage: KeyValueStorage;
  operationDefinitions: readonly OperationDefinition<unknown>[];
  generateId: () => string;
  /** Receives every successful write, for its warnings and conflicts. */
  onWriteResponse: (response: WriteResponse<unknown>) => void;
  onOperationRejected: (operation: Operation, error: unknown) => void;
  /** Called after a full sync, when data read under the previous permissions must be dropped. */
  onCacheReset: () => void;
  /** Called after any other pull, when the cache holds its pages. */
  onChangesPulled: (pages: readonly SyncPage[]) => void;
}

export interface SyncContext extends SyncDependencies {
  store: StoreApi<SyncState>;
  /** Runs a write of the stored cache, unless the engine has closed it. */
  runCacheWrite: (write: () => Promise<void>) => Promise<void>;
}

export function createEmptyCache(): Cache {
  return {
    tables: createEmptyTables(),
    schemaHash: CACHE_SCHEMA_HASH,
    cursor: null,
    revision: 0,
    revenueByDate: null,
    clockOffsetMs: 0,
    serverTime: null,
  };
}

export function createSyncStore(): StoreApi<SyncState> {
  const cache = createEmptyCache();

  return createStore<SyncState>(() => ({
    cache,
    operations: [],
    repairedOperation: null,
    tables: cache.tables,
    unconfirmedWrites: [],
    receivedPages: [],
    lastServerTime: null,
    isOnline: true,
    syncError: null,
    isUpdateRequired: false,
    completedCycleCount: 0,
  }));
}

/** Resolves to true when the state satisfies `isSatisfied`, or to false after `timeoutMs`. */
export function waitForState(
  store: StoreApi<SyncState>,
  timeoutMs: number,
  isSatisfied: (state: SyncState) => boolean,
): Promise<boolean> {
  if (isSatisfied(store.getState())) {
    return Promise.resolve(true);
  }

  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWait(false), timeoutMs);
    const unsubscribe = store.subscribe((state) => isSatisfied(state) && finishWait(true));

    function finishWait(result: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }
  });
}
