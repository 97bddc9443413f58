import type { ListRequest, ReadRequest } from '@domkrat/core/api/buildRequest';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../session/SessionContext';

/**
 * Reads data outside the cached set. The last result is persisted for offline use, and it is
 * fetched again after a change of its tables in `queryDependencies.ts`.
 */
export function useServerQuery<Data>(
  request: ReadRequest<Data>,
  { enabled = true } = {},
): UseQueryResult<Data> {
  const { api } = useSession();

  return useQuery({
    queryKey: ['data', request.path, request.query ?? {}],
    queryFn: () => api.readData(request),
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
  request: ListRequest<Row>,
  { enabled = true } = {},
): ServerList<Row> {
  const { api } = useSession();

  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = useInfiniteQuery(
    {
      queryKey: ['list', request.path, request.query ?? {}],
      queryFn: ({ pageParam }) =>
        api.sendRequest({
          ...request,
          query: { ...request.query, cursor: pageParam || undefined },
        }),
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
