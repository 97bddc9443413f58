import { sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import type { Services } from '../../services';
import { rotateAllSyncEpochs } from '../organisations/rotateSyncEpoch';
import { findFingerprint, saveFingerprint } from './fingerprints';

/**
 * Reads the values that a backup does not preserve. A restored dump gets new object ids or another
 * cluster id, and a point-in-time recovery starts a new timeline.
 */
async function readDatabaseFingerprint(database: Database): Promise<string> {
  const { rows } = await database.execute(sql`
    select
      (select system_identifier::text from pg_control_system()) as cluster_id,
      left(pg_walfile_name(pg_current_wal_lsn()), 8) as timeline_id,
      (select oid from pg_database where datname = current_database()) as database_id,
      'organisations'::regclass::oid as table_id
  `);
  return JSON.stringify(rows[0]);
}

/** Starts a full sync on every phone if the database is not the one that the server last used. */
export async function detectRestore(services: Services): Promise<void> {
  const { database, logger } = services;

  const fingerprint = await readDatabaseFingerprint(database);
  if (fingerprint === (await findFingerprint(database, 'database'))) {
    return;
  }

  const organisation_count = await rotateAllSyncEpochs(services);
  // Saved last, so that an interrupted rotation is repeated.
  await saveFingerprint(database, 'database', fingerprint);
  logger.info({ organisation_count }, 'The database is new or restored; sync epochs are rotated');
}
