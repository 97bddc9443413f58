import { and, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './connection';

export const DELETION_BATCH_SIZE = 500;

/** Deletes up to `DELETION_BATCH_SIZE` rows that satisfy all `conditions`. Returns their count. */
export async function deleteBatch(
  database: Database,
  table: PgTable,
  ...conditions: [SQL, ...SQL[]]
): Promise<number> {
  const rowLocations = database
    .select({ ctid: sql`ctid` })
    .from(table)
    .where(and(...conditions))
    .limit(DELETION_BATCH_SIZE);

  const { rowCount } = await database.delete(table).where(sql`ctid = any(array${rowLocations})`);
  return rowCount ?? 0;
}

/** Repeats `deleteBatch` until no row is left. Outside a transaction, each batch commits. */
export async function deleteInBatches(
  database: Database,
  table: PgTable,
  ...conditions: [SQL, ...SQL[]]
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await deleteBatch(database, table, ...conditions);
  } while (rowCount === DELETION_BATCH_SIZE);
}
