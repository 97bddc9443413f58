import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../../session/SessionContext';
import type { QueryParameters } from '../createApiClient';

/**
 * Reads data outside the cached set. The last result is persisted for offline use, and it is
 * fetched again whenever the organisation's data changes.
 */
export function useServerQuery<Data>(
  path: string,
  query: QueryParameters = {},
  { enabled = true } = {},
): UseQueryResult<Data> {
  const { api } = useSession();

  return useQuery({
    queryKey: ['data', path, query],
    queryFn: () => api.readData<Data>(path, query),
    enabled,
  });
}

export interface ServerList<Row> {
  /** Undefined until the first page is available. */
  rows: Row[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
  loadNextPage: () => void;
  refetch: () => Promise<unknown>;
}

/** `useServerQuery` for a route that returns `next_cursor`. */
export function useServerList<Row>(
  path: string,
  query: QueryParameters = {},
  { enabled = true } = {},
): ServerList<Row> {
  const { api } = useSession();

  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = useInfiniteQuery(
    {
      queryKey: ['list', path, query],
      queryFn: ({ pageParam }) =>
        api.readPage<Row>(path, { ...query, cursor: pageParam || undefined }),
      initialPageParam: '',
      getNextPageParam: (page) => page.next_cursor,
      enabled,
    },
  );
  const rows = useMemo(() => data?.pages.flatMap((page) => page.data), [data]);

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) {
      void fetchNextPage();
    }
  }

  return { rows, error, hasNextPage, loadNextPage, refetch };
}
