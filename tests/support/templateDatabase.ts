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
import { memoize } from 'es-toolkit';
import { queryDatabase } from './databaseAccess';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../server/migrations');

/** Identifies what `migrateDatabase` produces from `databaseDump`, the job queue included. */
function hashTemplate(databaseDump: string) {
  const sqlFileNames = readdirSync(MIGRATIONS_DIRECTORY).filter((name) => name.endsWith('.sql'));

  const hash = createHash('sha256').update(serverManifest.dependencies['graphile-worker']);
  for (const fileName of ['meta/_journal.json', ...sqlFileNames.sort()]) {
    hash.update(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return hash.update(databaseDump).digest('hex').slice(0, 16);
}

async function createMigratedDatabase(databaseName: string, databaseDump: string) {
  const databaseUrl = replaceDatabaseName(DATABASE_URL, databaseName);
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  await queryDatabase(databaseUrl, databaseDump);

  const logger = createLogger('warn');
  const pool = createPool(databaseUrl, logger);
  try {
    await migrateDatabase(pool, logger);
  } finally {
    await pool.end();
  }
}

/**
 * Returns the name of a migrated database, which stays in the cluster for later runs.
 * It is empty unless `databaseDump`, the SQL of a release, is given.
 */
export const prepareTemplateDatabase = memoize(async (databaseDump = '') => {
  const templateName = `domkrat_template_${hashTemplate(databaseDump)}`;

  await runMaintenance(DATABASE_URL, async (client) => {
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [templateName]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      templateName,
    ]);

    if (rowCount === 0) {
      // The rename comes last, so an interrupted run leaves no half-migrated template.
      await createMigratedDatabase(`${templateName}_draft`, databaseDump);
      await client.query(`alter database ${templateName}_draft rename to ${templateName}`);
    }
  });

  return templateName;
});
