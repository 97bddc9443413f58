import { sql, type SQL } from 'drizzle-orm';

export function countRows(filter: SQL): SQL<number> {
  return sql`count(*) filter (where ${filter})`.mapWith(Number);
}

/** Returns the one row of an aggregate query that has no GROUP BY. */
export async function getAggregateRow<Row>(query: PromiseLike<Row[]>): Promise<Row> {
  const [row] = await query;

  if (row === undefined) {
    throw new Error('The aggregate query returned no row');
  }
  return row;
}
