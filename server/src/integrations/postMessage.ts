import { noop } from 'es-toolkit';
import { z } from 'zod';
import { SEND_TIMEOUT_MS, type SendFailure } from './messageSender';

/** Matches the code or the message of an error that precedes the first byte of a request. */
const CONNECT_ERROR_PATTERN =
  /ECONNREFUSED|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|CONNECT_TIMEOUT|CERT|before secure TLS/;

/** A proxy returns these statuses also after the messenger has accepted the message. */
const AMBIGUOUS_STATUSES = [500, 502, 504];

const networkErrorSchema = z.object({ cause: z.object({ code: z.string(), message: z.string() }) });

interface MessageRequest {
  url: string;
  headers?: Record<string, string>;
  body: object;
  /** Returns undefined when `responseBody` does not prove that the message was refused. */
  parseRefusal(responseBody: unknown): SendFailure | undefined;
}

function isConnectError(error: unknown): boolean {
  const cause = networkErrorSchema.safeParse(error).data?.cause;
  return cause !== undefined && CONNECT_ERROR_PATTERN.test(`${cause.code} ${cause.message}`);
}

/**
 * Resolves to null when the messenger accepted the message. Neither messenger has an idempotency
 * key, so a failure after the request may have left is `outcome_unknown`, which is not retried.
 */
export async function postMessage(request: MessageRequest): Promise<SendFailure | null> {
  let response: Response;
  try {
    response = await fetch(request.url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...request.headers },
      body: JSON.stringify(request.body),
      redirect: 'manual',
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    });
  } catch (error) {
    return { reason: isConnectError(error) ? 'unreachable' : 'outcome_unknown' };
  }

  // The status confirms acceptance even when the body is truncated.
  const responseBody: unknown = await response.json().catch(noop);
  if (response.ok) {
    return null;
  }

  const reason = AMBIGUOUS_STATUSES.includes(response.status) ? 'outcome_unknown' : 'unreachable';
  return request.parseRefusal(responseBody) ?? { reason };
}
