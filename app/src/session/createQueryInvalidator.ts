import { SECOND_MS } from '@domkrat/core/common/localTime';
import type { QueryClient } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { isQueryAffected } from '../api/queryDependencies';

const INVALIDATION_INTERVAL_MS = SECOND_MS;

/** The returned function refetches the queries that read the given tables, at most once a second. */
export function createQueryInvalidator(queryClient: QueryClient): (tableNames: string[]) => void {
  let pendingTableNames: string[] = [];

  const invalidateQueries = throttle(() => {
    const changedTables = pendingTableNames;
    pendingTableNames = [];
    void queryClient.invalidateQueries({
      predicate: ({ queryKey: [, path] }) => isQueryAffected(String(path), changedTables),
    });
  }, INVALIDATION_INTERVAL_MS);

  return (tableNames) => {
    pendingTableNames.push(...tableNames);
    invalidateQueries();
  };
}
