import type { z } from 'zod';

/** The contract of one route. The server's route and the app's service both build on it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** `none` marks a response in a format of its own: a file, a page or a webhook reply. */
  envelope: 'data' | 'list' | 'write' | 'none';
  query?: z.ZodType<unknown, object>;
  body?: z.ZodType<unknown, object>;
  /** The schema of `data`; in a list, of one element. */
  response?: z.ZodType;
}

/** Use it with `as const satisfies`, which keeps each endpoint's path and schemas as types. */
export type Endpoints = Record<string, Endpoint>;

type ParameterName<Path> = Path extends `${infer Segment}/${infer Rest}`
  ? ParameterName<Segment> | ParameterName<Rest>
  : Path extends `:${infer Name}`
    ? Name
    : never;

/** `/orders/:id/lines/:line_id` gives `{ id: string; line_id: string }`. */
export type PathParameters<Path extends string> = Record<ParameterName<Path>, string>;

export const PATH_PARAMETER_PATTERN = /:(\w+)/g;
