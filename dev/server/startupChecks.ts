import { once } from 'node:events';
import { createServer } from 'node:net';
import { noop } from 'es-toolkit';
import { Client } from 'pg';
import { z } from 'zod';
import { LOOPBACK_HOST } from './loopbackServer';

const portSchema = z.coerce.number().int().min(1).max(65_535);

/** Returns the port in the environment variable `variableName`. Throws unless it is free. */
export async function requireFreePort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName] ?? defaultPort;
  const port = portSchema.safeParse(value).data;
  if (!port) {
    throw new Error(`${variableName}=${value} is not a port number from 1 to 65535.`);
  }

  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(
      `Port ${port} is not available (${String(error)}). Stop the process that uses it, or set ${variableName} to another port.`,
      { cause: error },
    );
  }

  await once(server.close(), 'close');
  return port;
}

/**
 * Holds an advisory lock until this process exits. A second dev server on the same database would
 * reconnect its organisations to other emulators, and treat a running seed as an interrupted one.
 */
export async function lockDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl }).on('error', noop);
  await client.connect();

  const { rowCount } = await client.query(
    `select where pg_try_advisory_lock(hashtextextended('dev_server', 0))`,
  );
  if (rowCount === 0) {
    throw new Error(
      `Another dev server uses database ${client.database}. Stop it, or set DATABASE_URL to another database.`,
    );
  }
}
