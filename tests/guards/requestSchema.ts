import { listPathParameters } from '@domkrat/server/http/openApiDocument';
import { isIdParameter } from '@domkrat/server/http/requestInput';
import type { Route } from '@domkrat/server/http/route';
import { memoize, uniqBy } from 'es-toolkit';
import { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface RouteRequest {
  params: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface RequestField {
  /** The location in a `RouteRequest`, such as `body.lines.0.item_id`. */
  path: string;
  schema: JsonSchema;
}

export function formatRoute({ method, path }: Route) {
  return `${method.toUpperCase()} ${path}`;
}

/** Returns the schema of the route's `RouteRequest`. */
export const getRequestSchema = memoize(({ path, query, body }: Route) => {
  const parameters = listPathParameters(path).map((name) => [
    name,
    isIdParameter(name) ? z.uuid() : z.string(),
  ]);

  return z.object({
    params: z.object(Object.fromEntries(parameters)),
    ...(query && { query }),
    ...(body && { body }),
  });
});

export const getRequestJsonSchema = memoize((route: Route): JsonSchema =>
  z.toJSONSchema(getRequestSchema(route), {
    io: 'input',
    unrepresentable: 'any',
    metadata: z.registry(),
  }),
);

function collectFields(schema: JsonSchema, keys: string[]): RequestField[] {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return alternatives.flatMap((alternative) => collectFields(alternative, keys));
  }

  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return [
    ...(keys.length > 1 && schema.type !== 'null' ? [{ path: keys.join('.'), schema }] : []),
    ...Object.entries(children).flatMap(([key, child]) => collectFields(child, [...keys, key])),
  ];
}

/** Lists every path parameter, query parameter and body field, nested ones included. */
export function listRequestFields(route: Route) {
  return uniqBy(collectFields(getRequestJsonSchema(route), []), (field) => field.path);
}
