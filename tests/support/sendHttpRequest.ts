import { Agent, request as createRequest, type IncomingHttpHeaders } from 'node:http';

const agent = new Agent({ keepAlive: true });

export interface HttpResponse {
  status: number;
  headers: IncomingHttpHeaders;
  content: Buffer;
}

/** Sends `body` as JSON. It takes a fraction of the CPU time of `fetch`, and follows no redirect. */
export function sendHttpRequest(method: string, url: string, body: unknown, headers: object) {
  const content = Buffer.from(JSON.stringify(body) ?? '');
  const contentHeaders = { 'Content-Type': 'application/json', 'Content-Length': content.length };

  return new Promise<HttpResponse>((resolve, reject) => {
    createRequest(url, { method, agent, headers: { ...contentHeaders, ...headers } })
      .on('error', reject)
      .on('response', (response) => {
        const { statusCode: status, headers } = response;
        response
          .toArray()
          .then((chunks) => resolve({ status, headers, content: Buffer.concat(chunks) }), reject);
      })
      .end(content);
  });
}
