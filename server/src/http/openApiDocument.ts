import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { PATH_PARAMETER_PATTERN } from '@domkrat/core/api/endpoint';
import type { Conflict } from '@domkrat/core/api/envelope';
import { camelCase } from 'es-toolkit';
import { z } from 'zod';
import { idempotencyKeySchema, isIdParameter } from './requestInput';
import type { Route } from './route';

const detailsSchema = z.record(z.string(), z.unknown()).optional();

const warningSchema = z
  .object({ code: z.string(), details: detailsSchema })
  .meta({ id: 'Warning' });

const conflictSchema = z
  .object({
    table: z.string(),
    id: z.string(),
    field: z.string(),
    winning_value: z.unknown(),
    losing_value: z.unknown(),
    is_applied: z.boolean(),
  })
  .meta({ id: 'Conflict' }) satisfies z.ZodType<Conflict>;

const errorResponseSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string(), details: detailsSchema }) })
  .meta({ id: 'ErrorResponse' });

export function listPathParameters(path: string): string[] {
  return [...path.matchAll(PATH_PARAMETER_PATTERN)].map(([parameter]) => parameter.slice(1));
}

function buildEnvelopeSchema({
  envelope,
  response: data = z.null(),
}: Route): z.ZodType | undefined {
  switch (envelope) {
    case 'data':
      return z.object({ data });
    case 'list':
      return z.object({ data: z.array(data), next_cursor: z.string().nullable() });
    case 'write':
      return z.object({
        data,
        revision: z.int(),
        warnings: z.array(warningSchema),
        conflicts: z.array(conflictSchema),
      });
    case 'none':
      return undefined;
  }
}

function describePermission({ permission }: Route): string {
  if (permission === 'public') return 'Needs no access token.';
  if (permission === 'authenticated') return 'Needs a signed-in employee.';
  return `Needs permission ${[permission].flat().join(' or ')}.`;
}

function describeRequest(route: Route): RouteConfig['request'] {
  const parameters = listPathParameters(route.path).map(
    (name) => [name, isIdParameter(name) ? z.uuid() : z.string()] as const,
  );
  const { body, bodyContentType = 'application/json' } = route;

  return {
    params: z.object(Object.fromEntries(parameters)),
    query: route.query instanceof z.ZodObject ? route.query : undefined,
    headers:
      route.envelope === 'write'
        ? z.object({ 'Idempotency-Key': idempotencyKeySchema })
        : undefined,
    body: (body ?? route.bodyContentType) && {
      content: { [bodyContentType]: { schema: body ?? {} } },
    },
  };
}

function describeRoute(route: Route): RouteConfig {
  const envelopeSchema = buildEnvelopeSchema(route);

  return {
    method: route.method,
    path: route.path.replace(PATH_PARAMETER_PATTERN, '{$1}'),
    operationId: camelCase(`${route.method} ${route.path}`),
    tags: route.path.split('/').slice(1, 2),
    summary: route.summary,
    description: describePermission(route),
    security: route.permission === 'public' ? [] : undefined,
    request: describeRequest(route),
    responses: {
      200: {
        description: 'Success',
        content: envelopeSchema && { 'application/json': { schema: envelopeSchema } },
      },
      default: {
        description: 'Failure',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

/** Returns the text of `openapi.json`. */
export function generateOpenApiDocument(routes: Route[]): string {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  routes.forEach((route) => registry.registerPath(describeRoute(route)));

  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Domkrat API', version: '2.0.0' },
    security: [{ accessToken: [] }],
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
