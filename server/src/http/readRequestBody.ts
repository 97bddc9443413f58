import { promisify } from 'node:util';
import { SECOND_MS } from '@domkrat/core/common/localTime';
import { isPlainObject } from 'es-toolkit';
import express, { type Request, type Response } from 'express';
import pTimeout, { TimeoutError } from 'p-timeout';
import { RequestError } from '../errors';
import { LimitError } from '../limits/LimitError';
import type { LimitName } from '../limits/limits';
import type { Services } from '../services';
import type { HttpExchange, Route } from './route';

const BYTES_PER_KILOBYTE = 1024;

type BodyDeclaration = Pick<Route, 'path' | 'permission' | 'bodyFormats'>;

const PARSER_FACTORIES = {
  json: (limit: number) => express.json({ limit }),
  form: (limit: number) => express.urlencoded({ limit }),
  raw: (limit: number) => express.raw({ limit, type: '*/*' }),
};

function getSizeLimit({ path, permission }: BodyDeclaration): LimitName {
  if (permission !== 'public') return 'body_kilobytes';
  return path.startsWith('/webhooks/') ? 'webhook_body_kilobytes' : 'public_body_kilobytes';
}

/** A chunked or compressed body can have any size up to `maxKilobytes`. */
function getDeclaredKilobytes(request: Request, maxKilobytes: number): number {
  return (request.get('Transfer-Encoding') ?? request.get('Content-Encoding'))
    ? maxKilobytes
    : Math.ceil(Number(request.get('Content-Length') ?? 0) / BYTES_PER_KILOBYTE);
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (!Array.isArray(value) && !isPlainObject(value)) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

async function parseBody(
  { bodyFormats = ['json'] }: BodyDeclaration,
  request: Request,
  response: Response,
  maxByteCount: number,
): Promise<void> {
  for (const format of bodyFormats) {
    await promisify(PARSER_FACTORIES[format](maxByteCount))(request, response);
  }
}

/** Sets `request.body`. `senderKey` is the organisation's id, or the address on a public route. */
export async function readRequestBody(
  { settings: { limits }, requestLimiter }: Services,
  declaration: BodyDeclaration,
  { request, response }: HttpExchange,
  senderKey: string,
): Promise<void> {
  const sizeLimit = getSizeLimit(declaration);
  const sizeRefusal = { status: 413, code: 'payload_too_large', limit: sizeLimit } as const;
  const kilobytes = getDeclaredKilobytes(request, limits[sizeLimit]);
  if (kilobytes === 0) return;
  if (kilobytes > limits[sizeLimit]) throw new LimitError(limits, sizeRefusal);

  try {
    await requestLimiter.runWithReservation(
      { limit: 'pending_body_kilobytes', key: senderKey, amount: kilobytes },
      () =>
        pTimeout(
          parseBody(declaration, request, response, limits[sizeLimit] * BYTES_PER_KILOBYTE),
          {
            milliseconds: limits.body_seconds * SECOND_MS,
          },
        ),
    );
  } catch (error) {
    if (error instanceof TimeoutError) {
      // Closing the connection frees the part of the body that the parser holds.
      response.set('Connection', 'close');
      throw new LimitError(limits, { status: 408, code: 'request_timeout', limit: 'body_seconds' });
    }
    const isTooLarge = error instanceof Error && 'status' in error && error.status === 413;
    throw isTooLarge ? new LimitError(limits, sizeRefusal) : error;
  }

  // A parser skips the body of a closed connection, which must not run as a write with no fields.
  if (request.body === undefined && !request.socket.readable) {
    throw new RequestError(400, 'malformed_request', 'The request was aborted');
  }
  if (exceedsDepth(request.body, limits.json_depth)) {
    throw new LimitError(limits, { status: 400, code: 'malformed_request', limit: 'json_depth' });
  }
}
