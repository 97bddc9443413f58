import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS, SECOND_MS } from '@domkrat/core/common/localTime';

// A video of 200 MB takes 27 minutes at 1 Mbit/s.
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;
// Ends a stalled upload long before REQUEST_TIMEOUT_MS does.
const SOCKET_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
// Longer than a reverse proxy's own timeout, so that the proxy never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 125 * SECOND_MS;
const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;
// One caller's burst overflows the default of 511, and the kernel then drops every new connection.
const CONNECTION_BACKLOG = 4096;

export interface HttpServer {
  address: AddressInfo | string | null;
  /** Refuses new connections and waits up to `DRAIN_TIMEOUT_MS` for the active requests. */
  stop(): Promise<void>;
}

function disableKeepAlive(response: ServerResponse): void {
  if (!response.headersSent) {
    response.setHeader('Connection', 'close');
  }
}

export async function startHttpServer(
  handleRequest: RequestListener,
  host: string,
  port: number,
): Promise<HttpServer> {
  const activeResponses = new Set<ServerResponse>();
  const server = createServer({
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  }).setTimeout(SOCKET_IDLE_TIMEOUT_MS);

  server.on('request', (request, response) => {
    activeResponses.add(response);
    response.once('close', () => {
      activeResponses.delete(response);
      if (!server.listening) server.closeIdleConnections();
    });
    handleRequest(request, response);
  });
  await once(server.listen(port, host, CONNECTION_BACKLOG), 'listening');

  return {
    address: server.address(),

    async stop() {
      // On a kept connection a phone sends its next long poll at once, so it would never be idle.
      activeResponses.forEach(disableKeepAlive);

      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(drainTimer);
    },
  };
}
