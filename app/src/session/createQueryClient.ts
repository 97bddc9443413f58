import { DAY_MS } from '@domkrat/core/common/localTime';
import { QUERY_RETENTION_DAYS } from '@domkrat/core/sync/schemas';
import { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { ApiError } from '../api/ApiError';
import { appStorage } from '../common/appStorage';
import { getCacheKey } from '../sync/cacheStorage';
import { listKeys, readEntries, removeKeys, writeEntries } from '../sync/keyValueStorage';

const MAX_RETRY_COUNT = 2;

export function createQueryClient(employeeId: string): QueryClient {
  const prefix = getCacheKey(employeeId, 'query');
  const persister = experimental_createQueryPersister({
    prefix,
    maxAge: QUERY_RETENTION_DAYS * DAY_MS,
    storage: {
      getItem: async (key) => new Map(await readEntries(appStorage, [key])).get(key),
      setItem: (key, value: string) => writeEntries(appStorage, [[key, value]]),
      removeItem: (key) => removeKeys(appStorage, [key]),
      entries: async () => readEntries(appStorage, await listKeys(appStorage, prefix)),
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
