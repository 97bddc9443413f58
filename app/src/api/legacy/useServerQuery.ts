import type { UseQueryResult } from '@tanstack/react-query';
import * as typed from '../useServerQuery';

export type QueryParameters = Record<string, string | number | boolean | undefined>;
export type ServerList<Row> = typed.ServerList<Row>;

export function useServerQuery<Data>(
  path: string,
  query: QueryParameters = {},
  options: { enabled?: boolean } = {},
): UseQueryResult<Data> {
  return typed.useServerQuery<Data>({ method: 'get', path, query }, options);
}

export function useServerList<Row>(
  path: string,
  query: QueryParameters = {},
  options: { enabled?: boolean } = {},
): ServerList<Row> {
  return typed.useServerList<Row>({ method: 'get', path, query }, options);
}
