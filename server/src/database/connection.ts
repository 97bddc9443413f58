import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop } from 'es-toolkit';
import { Pool, type PoolClient, type PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { StatementCachingClient } from './StatementCachingClient';

export type Database = NodePgDatabase & { $client: Pool | PoolClient };

export const LOCK_TIMEOUT_MS = 5000;

const SESSION_SETTINGS = [
  // JIT compilation takes longer than any query of this server.
  'jit=off',
  'timezone=UTC',
  // When the server's host disappears, PostgreSQL releases its locks in 25 s instead of 2 hours.
  'tcp_keepalives_idle=10',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=3',
];

const BEGIN_STATEMENTS = {
  write: 'begin',
  snapshot: 'begin isolation level repeatable read read only',
};

// One Drizzle instance per connection lets transactions reuse prepared queries.
const getClientDatabase = memoizeByReference((client: PoolClient): Database => drizzle(client));

function openPool(options: PoolConfig, logger: Logger): Pool {
  const pool = new Pool(options);

  pool.on('error', (error) => {
    // `pool.end()` resolves before the sockets close, so their errors can still arrive.
    if (!pool.ending) logger.warn({ error }, 'Idle database connection failed');
  });
  // A failure of a connection in use also rejects its query, which is where it is handled.
  pool.on('connect', (client) => client.on('error', noop));

  return pool;
}

export function createPool(databaseUrl: string, logger: Logger, overrides?: PoolConfig): Pool {
  const options: PoolConfig = {
    Client: StatementCachingClient,
    connectionString: databaseUrl,
    application_name: 'domkrat',
    // Each connection parses and plans every statement anew, so more of them slow a burst down.
    max: 10,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    lock_timeout: LOCK_TIMEOUT_MS,
    // Releases the organisation's lock that a suspended process holds.
    idle_in_transaction_session_timeout: 60_000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  };
  return openPool({ ...options, ...overrides }, logger);
}

/** Opens a separate pool with the connection settings of `pool`. */
export function clonePool(pool: Pool, maxConnectionCount: number, logger: Logger): Pool {
  return openPool({ ...pool.options, max: maxConnectionCount }, logger);
}

export async function runTransaction<Result>(
  pool: Pool,
  mode: keyof typeof BEGIN_STATEMENTS,
  runStatements: (database: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;

  try {
    await client.query(BEGIN_STATEMENTS[mode]);
    const result = await runStatements(getClientDatabase(client));

    // After a failed statement whose error was caught, COMMIT succeeds but rolls back.
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') {
      throw new Error(`The transaction ended with ${command} instead of COMMIT`);
    }
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Builds a frequent query once per connection, which saves generating and planning its SQL. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  return memoizeByReference(prepareQuery);
}
