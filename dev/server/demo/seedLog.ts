// The table dev_seeds exists only in a database that the dev server found empty and seeded.
import type { Services } from '@domkrat/server/services';

export interface SeedRecord {
  /** Null for a running or an interrupted seed. */
  finished_at: Date | null;
}

/** Returns the seeds of this database, oldest first. */
export async function listSeeds({ pool }: Services): Promise<SeedRecord[]> {
  const { rowCount } = await pool.query(`select where to_regclass('dev_seeds') is not null`);
  if (rowCount === 0) {
    return [];
  }

  return (await pool.query<SeedRecord>('select finished_at from dev_seeds order by id')).rows;
}

/** Records the start of `seedData` before its first row, and its end after the last. */
export async function runRecordedSeed(
  { pool, clock }: Services,
  seedData: () => Promise<void>,
): Promise<void> {
  await pool.query(`
    create table if not exists dev_seeds (id serial primary key, finished_at timestamptz);
    insert into dev_seeds default values`);
  await seedData();
  await pool.query(
    'update dev_seeds set finished_at = $1 where id = (select max(id) from dev_seeds)',
    [clock.now()],
  );
}
