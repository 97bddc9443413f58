import { randomUUID } from 'node:crypto';
import { ApiError } from '@domkrat/app/api/ApiError';
import { createApiClient } from '@domkrat/app/api/createApiClient';
import { createSyncEngine } from '@domkrat/app/sync/createSyncEngine';
import { operationDefinitions } from './operationDefinitions';
import type { TestEmployee } from './testClient';

/** In `response_lost` the server executes each write, and the device receives a network failure. */
type NetworkMode = 'online' | 'offline' | 'response_lost';

/** SQLite before Android 12 rejects a statement with more than 999 parameters. */
function limitKeyCount(keys: string[]) {
  if (keys.length > 999) {
    throw new Error(`keys.length ${keys.length} exceeds SQLite's 999 parameters`);
  }
  return keys;
}

function limitByteCount(values: Record<string, string | null>) {
  const byteCount = Buffer.byteLength(Object.entries(values).flat().join(''));
  if (byteCount > 1_000_000) {
    throw new Error(`A storage call of ${byteCount} bytes exceeds 1 MB`);
  }
  return values;
}

/** Rejects the calls that are too large for a phone. */
export function createMemoryStorage(entries = new Map<string, string>()) {
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getMany: async (keys: string[]) =>
      limitByteCount(
        Object.fromEntries(limitKeyCount(keys).map((key) => [key, entries.get(key) ?? null])),
      ),
    setMany: async (values: Record<string, string>) =>
      Object.entries(limitByteCount(values)).forEach(([key, value]) =>
        entries.set(key, value.toWellFormed()),
      ),
    removeMany: async (keys: string[]) => limitKeyCount(keys).forEach((key) => entries.delete(key)),
  };
}

interface DeviceOptions {
  storage?: ReturnType<typeof createMemoryStorage>;
  networkMode?: NetworkMode;
  /** With it the loop starts after a failure of `loadStoredState`, as it does in the app. */
  onLoadError?: (error: unknown) => void;
}

/** Runs the app's sync engine in Node, over a network that a test can break. */
export async function startTestDevice(
  apiUrl: string,
  employee: TestEmployee,
  { storage = createMemoryStorage(), networkMode = 'online', onLoadError }: DeviceOptions = {},
) {
  const api = createApiClient({
    apiUrl,
    tokens: employee.tokens,
    onTokensRefreshed: async () => {},
    onSessionRevoked: () => {},
  });
  const writeResponses = [];
  const network = { mode: networkMode };

  function applyNetworkMode(sendRequest, failingModes: NetworkMode[]) {
    return async (...requestArguments) => {
      const { mode } = network;
      const response = mode === 'offline' ? undefined : await sendRequest(...requestArguments);
      if (failingModes.includes(mode)) {
        throw new ApiError(0, 'network_failure', `networkMode is ${mode}`);
      }
      return response;
    };
  }

  const engine = createSyncEngine({
    employeeId: employee.id,
    api: {
      ...api,
      readData: applyNetworkMode(api.readData, ['offline']),
      sendWrite: applyNetworkMode(api.sendWrite, ['offline', 'response_lost']),
    },
    storage,
    operationDefinitions,
    generateId: randomUUID,
    onWriteResponse: (response) => writeResponses.push(response),
    onOperationRejected: () => {},
    onCacheReset: () => {},
    onChangesPulled: () => {},
  });
  await engine.loadStoredState().catch(onLoadError);
  const loop = engine.runLoop();

  /** The cycle in progress may have started before the call, so this waits for two. */
  async function runSync() {
    await engine.refreshCache();
    await engine.refreshCache();
  }
  await runSync();

  return {
    ...engine,
    storage,
    network,
    writeResponses,
    runSync,
    getState: engine.store.getState,
    setNetworkMode(mode: NetworkMode) {
      network.mode = mode;
      return runSync();
    },
    async stop() {
      engine.stopLoop();
      await loop;
    },
  };
}
