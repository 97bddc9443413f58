import type { ReactNode } from 'react';
import { SkeletonList } from './SkeletonList';
import { ErrorMessage } from './StateMessage';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton or an error until the query has data. Data stays visible if a refetch fails. */
export function QueryContent<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorMessage error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonList />
  );
}
