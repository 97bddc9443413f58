import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { CACHE_RETENTION_DAYS } from '@domkrat/core/sync/schemas';
import { lt, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { matchTenant } from '../database/conditions';
import { deleteBatch, DELETION_BATCH_SIZE } from '../database/deleteInBatches';
import { processAllItems } from '../jobs/processAllItems';
import type { Services } from '../services';
import { runTenantWrite } from './runTenantWrite';

/** Longer than a phone caches a row, since an offline phone can refer to it late. */
const RETENTION_MS = 2 * CACHE_RETENTION_DAYS * DAY_MS;

/** Deletes the old rows of a synced table that is read only from the phones' caches. */
export async function deleteUncachedRows(
  services: Services,
  table: PgTable & { org_id: AnyPgColumn; created_at: AnyPgColumn },
): Promise<void> {
  const isOld = lt(table.created_at, addMilliseconds(services.clock.now(), -RETENTION_MS));
  const rows = await services.database
    .selectDistinct({ orgId: sql<string>`${table.org_id}` })
    .from(table)
    .where(isOld);

  await processAllItems(rows, async ({ orgId }) => {
    let rowCount: number;
    do {
      rowCount = await runTenantWrite(services, orgId, (context) =>
        deleteBatch(context.database, table, matchTenant(context, table), isOld),
      );
    } while (rowCount === DELETION_BATCH_SIZE);
  });
}
