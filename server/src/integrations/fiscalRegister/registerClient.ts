// The HTTP calls of ATOL Web Requests, the server that runs beside the shop's register.
import { SECOND_MS } from '@domkrat/core/common/localTime';
import { z } from 'zod';
import { convertDriverError, RegisterError } from './registerErrors';
import type { DocumentTask, RepeatableTask } from './tasks';

const HTTP_TIMEOUT_MS = 8 * SECOND_MS;

export const registerSettingsSchema = z.object({
  /** As `https://user:password@host:16732/api/v2`. */
  url: z.url({ protocol: /^https?$/ }).regex(/^https?:\/\/[^/]+:[^/]+@.+\/api\/v2$/),
  /** The default device is used without it. */
  device_id: z
    .string()
    .regex(/^[\w-]{1,16}$/)
    .optional(),
});
export type RegisterSettings = z.output<typeof registerSettingsSchema>;

export const driverErrorSchema = z.object({
  code: z.number(),
  description: z.string().default(''),
});

const taskResultSchema = z.object({
  status: z.enum(['wait', 'inProgress', 'blocked', 'ready', 'error', 'interrupted', 'canceled']),
  error: driverErrorSchema.default({ code: 0, description: '' }),
  result: z.unknown().optional(),
});
export type TaskResult = z.output<typeof taskResultSchema>;

const requestResultSchema = z.object({ results: z.tuple([taskResultSchema]) });
const errorBodySchema = z.object({ error: driverErrorSchema });

/** Each method throws a `RegisterError` when the call fails. */
export interface RegisterClient {
  /** Also resolves on a 409, which usually means that `requestId` was submitted before. */
  submitTask(requestId: string, task: DocumentTask | RepeatableTask): Promise<void>;
  /** Resolves to null when the register has no record of `requestId`. */
  findTaskResult(requestId: string): Promise<TaskResult | null>;
  /** Has no effect once execution has started, so the caller must read the result afterwards. */
  cancelTask(requestId: string): Promise<void>;
  /** Runs a synchronous operation, which bypasses the register's queue. */
  runOperation<Result>(name: string, resultSchema: z.ZodType<Result>): Promise<Result>;
}

interface HttpResponse {
  status: number;
  text: string;
}

function parseBody<Body>(bodySchema: z.ZodType<Body>, { status, text }: HttpResponse): Body {
  try {
    return bodySchema.parse(JSON.parse(text));
  } catch {
    throw new RegisterError('register_error', `Response with status ${status} has an invalid body`);
  }
}

function convertHttpError(response: HttpResponse): RegisterError {
  const { status } = response;
  const message = `The register answered with status ${status}`;

  if (status === 420) return convertDriverError(parseBody(errorBodySchema, response).error);
  if ([401, 403, 404].includes(status)) return new RegisterError('register_access_denied', message);
  if (status === 408) return new RegisterError('register_busy', message);
  return new RegisterError(status >= 500 ? 'register_unreachable' : 'register_error', message);
}

export function createRegisterClient(settings: RegisterSettings): RegisterClient {
  const { origin, pathname, username, password } = new URL(settings.url);
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const query = settings.device_id ? `?deviceID=${settings.device_id}` : '';

  async function sendRequest(
    method: string,
    path: string,
    expectedStatuses: number[],
    body?: object,
  ): Promise<HttpResponse> {
    let response: HttpResponse;
    try {
      const fetchResponse = await fetch(origin + pathname + path + query, {
        method,
        headers: { Authorization: `Basic ${credentials}`, 'Content-Type': 'application/json' },
        body: body && JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(HTTP_TIMEOUT_MS),
      });
      response = { status: fetchResponse.status, text: await fetchResponse.text() };
    } catch (error) {
      throw new RegisterError('register_unreachable', `${method} ${path} failed: ${String(error)}`);
    }

    if (!expectedStatuses.includes(response.status)) {
      throw convertHttpError(response);
    }
    return response;
  }

  return {
    async submitTask(requestId, task) {
      await sendRequest('POST', '/requests', [201, 409], { uuid: requestId, request: [task] });
    },

    async findTaskResult(requestId) {
      const response = await sendRequest('GET', `/requests/${requestId}`, [200, 404]);
      return response.status === 404 ? null : parseBody(requestResultSchema, response).results[0];
    },

    async cancelTask(requestId) {
      await sendRequest('DELETE', `/requests/${requestId}`, [200, 404, 409]);
    },

    async runOperation(name, resultSchema) {
      return parseBody(resultSchema, await sendRequest('POST', `/operations/${name}`, [200]));
    },
  };
}
