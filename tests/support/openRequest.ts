import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';

interface RequestOptions {
  method?: string;
  accessToken?: string;
  headers?: Record<string, string | number>;
  /** The request stalls when this is shorter than its Content-Length. */
  bodyPrefix?: string | Buffer;
}

/** Opens a connection of its own. `response` has status 0 when the connection closes without one. */
export function openRequest(
  url: string,
  { method = 'GET', accessToken, headers, bodyPrefix }: RequestOptions,
) {
  const request = createRequest(url, {
    method,
    agent: false,
    headers: {
      Connection: 'keep-alive',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
  });
  const response = new Promise((resolve, reject) => {
    request.on('error', reject).on('response', resolve);
  })
    .then(async (message) => ({ status: message.statusCode, ...(await json(message)) }))
    .catch(() => ({ status: 0 }));

  if (bodyPrefix === undefined) request.end();
  else request.write(bodyPrefix);

  return { response, abort: () => void request.destroy() };
}

export function stallJsonBody(
  url: string,
  accessToken?: string,
  bodyPrefix: string | Buffer = '{',
) {
  const headers = { 'Content-Type': 'application/json', 'Content-Length': 1_000_000 };
  return openRequest(url, { method: 'POST', accessToken, headers, bodyPrefix });
}

export function stallImport(apiUrl: string, accessToken: string, content = '') {
  return openRequest(`${apiUrl}/imports`, {
    method: 'POST',
    accessToken,
    headers: { 'Content-Type': 'multipart/form-data; boundary=b', 'Content-Length': 20_000_000 },
    bodyPrefix: `--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n${content}`,
  });
}

export function postNestedJson(url: string, accessToken: string, depth: number) {
  const body = `{"name":"Орлова Анна","extra":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`;
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    'Content-Type': 'application/json',
    'Idempotency-Key': `depth-${depth}`,
  };
  return fetch(url, { method: 'POST', headers, body });
}
