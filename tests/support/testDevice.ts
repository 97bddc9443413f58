import { randomUUID } from 'node:crypto';
import { ApiError } from '@domkrat/app/api/ApiError';
import { createApiClient } from '@domkrat/app/api/createApiClient';
import { createSyncEngine } from '@domkrat/app/sync/createSyncEngine';
import type { TestEmployee } from './testClient';

export function createMemoryStorage(entries = new Map<string, string>()) {
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
    setMany: async (values: Record<string, string>) =>
      Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
    removeMany: async (keys: string[]) => keys.forEach((key) => entries.delete(key)),
  };
}

/** Runs the app's sync engine in Node, over a network that a test can break. */
export async function startTestDevice(
  apiUrl: string,
  employee: TestEmployee,
  { storage = createMemoryStorage(), networkMode = 'online' } = {},
) {
  const api = createApiClient({
    apiUrl,
    tokens: employee.tokens,
    onTokensRefreshed: async () => {},
    onSessionRevoked: () => {},
  });
  const writeResponses = [];

  function applyNetworkMode(sendRequest) {
    return async (...requestArguments) => {
      const mode = networkMode;
      const response = mode === 'offline' ? undefined : await sendRequest(...requestArguments);
      if (mode !== 'online') {
        throw new ApiError(0, 'network_failure', `networkMode is ${mode}`);
      }
      return response;
    };
  }

  const engine = createSyncEngine({
    employeeId: employee.id,
    api: {
      ...api,
      readData: applyNetworkMode(api.readData),
      sendWrite: applyNetworkMode(api.sendWrite),
    },
    storage,
    generateId: randomUUID,
    onWriteResponse: (response) => writeResponses.push(response),
    onOperationRejected: () => {},
    onCacheReset: () => {},
  });
  await engine.loadStoredState();
  const loop = engine.runLoop();

  /** The cycle in progress may have started before the call, so this waits for two. */
  async function synchronize() {
    await engine.refreshCache();
    await engine.refreshCache();
  }
  await synchronize();

  return {
    ...engine,
    storage,
    writeResponses,
    synchronize,
    getState: engine.store.getState,
    setNetworkMode(mode: 'online' | 'offline' | 'response_lost') {
      networkMode = mode;
      return synchronize();
    },
    async stop() {
      engine.stopLoop();
      await loop;
    },
  };
}
