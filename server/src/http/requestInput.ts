import type { PathParameters } from '@domkrat/core/api/endpoint';
import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { mapValues } from 'es-toolkit';
import type { Request } from 'express';
import { z } from 'zod';
import { hashText } from '../encryption';
import { NotFoundError, ValidationError } from '../errors';
import type { IdempotentRequest } from '../writes/runEmployeeWrite';

export const idempotencyKeySchema = z.string().min(1).max(200).optional();

export interface InputDeclaration<Path extends string, Query, Body> {
  path: Path;
  query?: z.ZodType<Query, object>;
  body?: z.ZodType<Body, object>;
}

export interface RequestInput<Path extends string, Query, Body> {
  params: PathParameters<Path>;
  query: Query;
  body: Body;
}

/** Throws a 422 whose `details.issues` hold the path and the user's message of each bad field. */
export function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, name: string): Value {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }

  const issues = result.error.issues
    .slice(0, 20)
    .map(({ path, code, message }) => ({ path: path.join('.'), code, message }));
  const summary = issues.map((issue) => `${issue.path} (${issue.code})`).join(', ');
  throw new ValidationError('invalid_value', `Invalid ${name}: ${summary}`, { issues });
}

/** A path parameter named `id` or `*_id` must be a UUID. */
export function isIdParameter(name: string): boolean {
  return /(^|_)id$/.test(name);
}

function parsePathParameter(value: unknown, name: string | number): unknown {
  if (!isIdParameter(String(name))) {
    return value;
  }

  const result = idSchema.safeParse(value);
  if (!result.success) {
    throw new NotFoundError('Resource', String(value));
  }
  return result.data;
}

export function parseRequestInput<Path extends string, Query, Body>(
  declaration: InputDeclaration<Path, Query, Body>,
  request: Request,
): RequestInput<Path, Query, Body> {
  const input = {
    params: mapValues(request.params, parsePathParameter),
    query: declaration.query && parseValue(declaration.query, request.query, 'query'),
    body: declaration.body && parseValue(declaration.body, request.body ?? {}, 'body'),
  };

  // Express matched `path`, and Query and Body are inferred as undefined without their schemas.
  return input as RequestInput<Path, Query, Body>;
}

export function readIdempotentRequest(request: Request): IdempotentRequest | undefined {
  const key = parseValue(idempotencyKeySchema, request.get('Idempotency-Key'), 'Idempotency-Key');
  if (key === undefined) {
    return undefined;
  }

  const requestText = JSON.stringify([request.method, request.path, request.body ?? {}]);
  return { key, requestHash: hashText(requestText) };
}
