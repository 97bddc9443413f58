import { request as sendRequest } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { startLoopbackServer } from '@domkrat/dev/loopbackServer';

const BYTES_PER_MS = 300_000 / 8 / 1000;

/**
 * Forwards requests to `apiUrl` at 300 kbit/s. When `shouldDrop` accepts the index of a request,
 * the connection closes halfway through its response.
 */
export async function startSlowLink(apiUrl: string, shouldDrop: (index: number) => boolean) {
  const deliveredUrls: string[] = [];
  let requestCount = 0;

  const server = await startLoopbackServer((request, response) => {
    const isDropped = shouldDrop(requestCount++);
    const { method, headers, url } = request;

    const upstreamRequest = sendRequest(apiUrl + url, { method, headers }, async (upstream) => {
      const body = Buffer.concat(await upstream.toArray());
      const sentBody = isDropped ? body.subarray(0, body.length / 2) : body;

      await delay(sentBody.length / BYTES_PER_MS);
      response.writeHead(upstream.statusCode, upstream.headers);
      if (isDropped) {
        response.write(sentBody, () => response.destroy());
      } else {
        deliveredUrls.push(url);
        response.end(sentBody);
      }
    });
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  });

  return { ...server, deliveredUrls };
}
