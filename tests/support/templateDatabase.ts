import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
  runMaintenance,
} from '@domkrat/dev/databaseAdministration';
import { createPool } from '@domkrat/server/database/connection';
import { migrateDatabase } from '@domkrat/server/database/migrateDatabase';
import { createLogger } from '@domkrat/server/logger';
import serverManifest from '@domkrat/server/package.json' with { type: 'json' };
import { once } from 'es-toolkit';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../server/migrations');

/** Identifies the schema that `migrateDatabase` produces, the job queue's included. */
function hashMigrations() {
  const sqlFileNames = readdirSync(MIGRATIONS_DIRECTORY).filter((name) => name.endsWith('.sql'));

  const hash = createHash('sha256').update(serverManifest.dependencies['graphile-worker']);
  for (const fileName of ['meta/_journal.json', ...sqlFileNames.sort()]) {
    hash.update(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function createMigratedDatabase(databaseName: string) {
  const databaseUrl = replaceDatabaseName(DATABASE_URL, databaseName);
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);

  const logger = createLogger('warn');
  const pool = createPool(databaseUrl, logger);
  try {
    await migrateDatabase(pool, logger);
  } finally {
    await pool.end();
  }
}

/** Returns the name of an empty, migrated database, which stays in the cluster for later runs. */
export const prepareTemplateDatabase = once(async () => {
  const templateName = `domkrat_template_${hashMigrations()}`;

  await runMaintenance(DATABASE_URL, async (client) => {
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [templateName]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      templateName,
    ]);

    if (rowCount === 0) {
      // The rename comes last, so an interrupted run leaves no half-migrated template.
      await createMigratedDatabase(`${templateName}_draft`);
      await client.query(`alter database ${templateName}_draft rename to ${templateName}`);
    }
  });

  return templateName;
});
