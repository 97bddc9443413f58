import type { SessionTokens } from '@domkrat/core/auth/schemas';
import { parseEnvelope } from './readEnvelope';
import { sendHttpRequest } from './sendHttpRequest';
import type { TestServer } from './testServer';

/** Each method resolves to the JSON envelope together with the HTTP `status`. */
export function createTestClient(apiUrl: string, accessToken?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const url = apiUrl + path;
    const { status, content } = await sendHttpRequest(method, url, body, {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...headers,
    });

    return parseEnvelope(url, status, content.toString());
  }

  return {
    sendRequest,
    get: (path: string, query = {}) => sendRequest('GET', `${path}?${new URLSearchParams(query)}`),
    post: (path: string, body = {}, headers = {}) => sendRequest('POST', path, body, headers),
    put: (path: string, body = {}) => sendRequest('PUT', path, body),
    /** `mergeFields` holds `edited_at` and `base_revision`. */
    patch: (path: string, changedFields: object, mergeFields = {}) =>
      sendRequest('PATCH', path, { changed_fields: changedFields, ...mergeFields }),
    delete: (path: string, body = {}) => sendRequest('DELETE', path, body),
  };
}

export function buildTestEmployee(apiUrl: string, login: string, tokens: SessionTokens) {
  return {
    ...createTestClient(apiUrl, tokens.access_token),
    id: tokens.employee_id,
    login,
    tokens,
  };
}

export type TestEmployee = ReturnType<typeof buildTestEmployee>;

/** Signs in through the API as a new device. */
export async function signIn(
  server: Pick<TestServer, 'apiUrl' | 'verificationCodes'>,
  login: string,
) {
  const anonymousClient = createTestClient(server.apiUrl);
  await requireData(anonymousClient.post('/auth/request-code', { login }));
  const code = server.verificationCodes.get(login);
  const tokens = await requireData(anonymousClient.post('/auth/verify', { login, code }));

  return buildTestEmployee(server.apiUrl, login, tokens);
}

/** Returns `data` of a request that prepares a test, or throws its error. */
export async function requireData(request: ReturnType<TestEmployee['get']>) {
  const { status, data, error } = await request;
  if (error) {
    throw new Error(`Setup request failed with status ${status}: ${JSON.stringify(error)}`);
  }
  return data;
}

/** Like `requireData`, for a form or a webhook, whose response has no JSON envelope. */
export async function requireSuccess(request: Promise<{ status: number }>) {
  const { status } = await request;
  if (status !== 200) {
    throw new Error(`Setup request failed with status ${status}`);
  }
}

/** Returns the rows of a table from the first page of a full sync. */
export async function listSyncedRows(employee: TestEmployee, tableName: string) {
  const { changes } = await requireData(employee.get('/sync'));
  return changes[tableName] ?? [];
}
