import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { QUERY_RETENTION_DAYS, type CachedRow } from '@domkrat/core/sync/schemas';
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
      id: keyColumns.id,
      expiresAt: sql`${selectCacheExpiry(context)}`.mapWith(convertToIsoText),
    })
    .from(keyColumns.id.table)
    .where(matchRows(context, keyColumns, ids));
  const expiriesById = new Map(expiries.map(({ id, expiresAt }) => [id, expiresAt]));

  // An old row that changed outlasts the phone's query results, which hold its previous version.
  const minExpiry = addMilliseconds(context.now, QUERY_RETENTION_DAYS * DAY_MS);

  return rows.map((row) => {
    const expiry = expiriesById.get(row.id) ?? undefined;
    return { cached_until: expiry && expiry < context.now ? minExpiry : expiry, ...row };
  });
}
