import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LoopbackServer {
  url: string;
  stop(): Promise<void>;
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Serves HTTP on 127.0.0.1. Port 0 selects a free port. */
export async function startLoopbackServer(
  handleRequest: RequestListener,
  port = 0,
): Promise<LoopbackServer> {
  const server = createServer({ keepAliveTimeout: 120_000 }, handleRequest).listen(
    port,
    LOOPBACK_HOST,
  );
  await once(server, 'listening');

  return {
    url: getLoopbackUrl((server.address() as AddressInfo).port),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
