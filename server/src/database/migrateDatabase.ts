import { createRequire } from 'node:module';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createQueueLogger } from '../jobs/queueLogger';

const manifestPath = createRequire(import.meta.url).resolve('@domkrat/server/package.json');
const migrationsDirectory = path.join(path.dirname(manifestPath), 'migrations');

/** Applies pending migrations. An advisory lock makes concurrent starts run it one at a time. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();

  try {
    await client.query('set lock_timeout = 0');
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ pgPool: pool, logger: createQueueLogger(logger) });
  } finally {
    // Destroying the connection releases the lock and discards the session's lock_timeout.
    client.release(true);
  }
}
