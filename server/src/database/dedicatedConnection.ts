import { noop } from 'es-toolkit';
import { Client, type Pool } from 'pg';
import type { Logger } from 'pino';

const RECONNECT_DELAY_MS = 500;

export interface DedicatedConnection {
  close(): Promise<void>;
}

/**
 * Keeps a connection open outside the pool, for LISTEN and session locks.
 * `initializeSession` runs again after each reconnection. A failure of the first attempt rejects.
 */
export async function openDedicatedConnection(
  pool: Pool,
  logger: Logger,
  initializeSession: (client: Client) => Promise<void>,
): Promise<DedicatedConnection> {
  let client: Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function logFailure(error: unknown): void {
    logger.warn({ error }, 'Dedicated database connection failed');
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (!isClosed) {
      reconnectTimer = setTimeout(() => void reconnectClient(), RECONNECT_DELAY_MS);
    }
  }

  async function reconnectClient(): Promise<void> {
    try {
      await connectClient();
    } catch (error) {
      logFailure(error);
      scheduleReconnect();
    }
  }

  async function connectClient(): Promise<void> {
    client = new Client(pool.options);
    client.on('error', logFailure);

    try {
      await client.connect();
      await initializeSession(client);
      client.once('end', scheduleReconnect);
    } catch (error) {
      client.end().catch(noop);
      throw error;
    }
  }

  await connectClient();

  return {
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
