import type { CachedRow } from '@domkrat/core/sync/schemas';
import { sql } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { convertToIsoText } from '../../database/columns';
import { matchRows } from '../../database/conditions';
import type { SyncSource } from '../../syncSource';

/** Loads the rows of `source`, and adds `cached_until` to those that expire. */
export async function loadSourceRows(
  context: EmployeeContext,
  { keyColumns, loadRows, selectCacheExpiry }: SyncSource,
  ids: string[],
): Promise<CachedRow[]> {
  const rows = await loadRows(context, ids);
  if (!selectCacheExpiry || rows.length === 0) {
    return rows;
  }

  const expiries = await context.database
    .select({
      id: sql<string>`${keyColumns.id}`,
      expiresAt: sql`${selectCacheExpiry(context)}`.mapWith(convertToIsoText),
    })
    .from(keyColumns.id.table)
    .where(matchRows(context, keyColumns, ids));
  const expiriesById = new Map(expiries.map(({ id, expiresAt }) => [id, expiresAt]));

  return rows.map((row) => ({ ...row, cached_until: expiriesById.get(row.id) ?? undefined }));
}
