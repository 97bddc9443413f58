import type { z } from 'zod';
import { PATH_PARAMETER_PATTERN, type Endpoint, type PathParameters } from './endpoint';
import type { DataResponse, ListResponse, WriteResponse } from './envelope';

/** A request as plain JSON, which the outbox can store. */
export interface ApiRequest<Response = unknown> {
  method: Endpoint['method'];
  path: string;
  query?: object;
  body?: object;
  /** Never set. It passes the response type to the function that sends the request. */
  responseType?: Response;
}

export type ReadRequest<Data> = ApiRequest<DataResponse<Data>>;
export type ListRequest<Row> = ApiRequest<ListResponse<Row>>;
export type WriteRequest<Data = unknown> = ApiRequest<WriteResponse<Data>>;

interface RequestsByEnvelope<Data> {
  data: ReadRequest<Data>;
  list: ListRequest<Data>;
  write: WriteRequest<Data>;
  none: ApiRequest;
}

/** Has `params`, `query` and `body` exactly when the endpoint declares them. */
type RequestInput<Target extends Endpoint> = (Target['path'] extends `${string}:${string}`
  ? { params: PathParameters<Target['path']> }
  : { params?: never }) &
  (Target extends { query: z.ZodType } ? { query: z.input<Target['query']> } : { query?: never }) &
  (Target extends { body: z.ZodType } ? { body: z.input<Target['body']> } : { body?: never });

export function buildRequest<Target extends Endpoint>(
  endpoint: Target,
  input: RequestInput<Target>,
): RequestsByEnvelope<z.output<Target['response']>>[Target['envelope']];
export function buildRequest(
  endpoint: Endpoint,
  { params = {}, ...content }: { params?: Record<string, string>; query?: object; body?: object },
): ApiRequest {
  const path = endpoint.path.replace(PATH_PARAMETER_PATTERN, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );

  return { method: endpoint.method, path, ...content };
}
