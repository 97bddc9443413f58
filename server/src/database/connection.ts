import { memoizeWeakly } from '@domkrat/core/common/memoizeWeakly';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop } from 'es-toolkit';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase;

const BEGIN_STATEMENTS = {
  write: 'begin',
  snapshot: 'begin isolation level repeatable read read only',
};

// One Drizzle instance per connection lets transactions reuse prepared queries.
const getClientDatabase = memoizeWeakly((client: PoolClient): Database => drizzle(client));

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: 20,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 60_000,
    lock_timeout: 5000,
    // JIT compilation takes longer than any query of this server.
    options: '-c jit=off -c timezone=UTC',
  });

  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection failed'));
  // A failure of a connection in use also rejects its query, which is where it is handled.
  pool.on('connect', (client) => client.on('error', noop));

  return pool;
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
    await client.query('commit');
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
  return memoizeWeakly(prepareQuery);
}
