import { DAY_MS } from '@domkrat/core/common/localTime';
import { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { ApiError } from '../api/ApiError';
import { appStorage } from '../common/appStorage';
import { CACHE_KEY_PREFIX } from '../sync/cacheStorage';
import { listKeys, readEntries } from '../sync/keyValueStorage';

const QUERY_KEY_PREFIX = `${CACHE_KEY_PREFIX}query`;
const MAX_RETRY_COUNT = 2;

async function listStoredQueries(): Promise<[string, string][]> {
  return readEntries(appStorage, await listKeys(appStorage, QUERY_KEY_PREFIX));
}

export function createQueryClient(): QueryClient {
  const persister = experimental_createQueryPersister({
    prefix: QUERY_KEY_PREFIX,
    maxAge: 7 * DAY_MS,
    storage: {
      getItem: (key) => appStorage.getItem(key),
      setItem: (key, value: string) => appStorage.setItem(key, value),
      removeItem: (key) => appStorage.removeItem(key),
      entries: listStoredQueries,
    },
  });
  void persister.persisterGc();

  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && error instanceof ApiError && error.status >= 500,
      },
    },
  });
}
