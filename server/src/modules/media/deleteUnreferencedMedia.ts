import { rm } from 'node:fs/promises';
import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { and, isNotNull, isNull, lt, not, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchAny, matchRow, matchRows, matchTenant } from '../../database/conditions';
import { loadTenantContext } from '../../database/organisationQueries';
import { docs } from '../../database/schema/knowledge';
import { mediaFiles } from '../../database/schema/media';
import { workOrders } from '../../database/schema/orders';
import { recommendations } from '../../database/schema/recommendations';
import { items } from '../../database/schema/stock';
import { runIndependently } from '../../jobs/runIndependently';
import type { Services } from '../../services';
import { getMediaFileDirectory } from './mediaStorage';

// The edit that refers to an uploaded file can still be in the outbox of an offline phone.
const GRACE_PERIOD_MS = 90 * DAY_MS;

/** Every column that holds media ids. A file that none of them lists is eventually deleted. */
const MEDIA_REFERENCES = [
  { table: workOrders, column: workOrders.photos },
  { table: recommendations, column: recommendations.photos },
  { table: items, column: items.photos },
  { table: docs, column: docs.media },
];

async function listUnreferencedIds(context: TenantContext): Promise<string[]> {
  const exclusions = MEDIA_REFERENCES.map(
    ({ table, column }) =>
      sql`except select unnest(${column})::uuid from ${table} where ${matchTenant(context, table)}`,
  );
  const { rows } = await context.database.execute<{ id: string }>(sql`
    select ${mediaFiles.id} from ${mediaFiles} where ${matchTenant(context, mediaFiles)}
    ${sql.join(exclusions, sql` `)}
  `);

  return rows.map(({ id }) => id);
}

/** Starts the grace period of newly unreferenced files, and cancels that of referenced ones. */
async function markUnreferencedFiles(context: TenantContext): Promise<void> {
  const ids = await listUnreferencedIds(context);

  await context.database
    .update(mediaFiles)
    .set({ unreferenced_since: context.now })
    .where(and(matchRows(context, mediaFiles, ids), isNull(mediaFiles.unreferenced_since)));
  await context.database
    .update(mediaFiles)
    .set({ unreferenced_since: null })
    .where(
      and(
        matchTenant(context, mediaFiles),
        isNotNull(mediaFiles.unreferenced_since),
        not(matchAny(mediaFiles.id, ids)),
      ),
    );
}

async function deleteExpiredFiles(context: TenantContext): Promise<void> {
  const cutoffTime = addMilliseconds(context.now, -GRACE_PERIOD_MS);
  const expiredFiles = await context.database
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(and(matchTenant(context, mediaFiles), lt(mediaFiles.unreferenced_since, cutoffTime)));

  // The row is deleted last, so the next run completes an interrupted deletion.
  for (const { id } of expiredFiles) {
    await rm(getMediaFileDirectory(context, id), { recursive: true, force: true });
    await context.database.delete(mediaFiles).where(matchRow(context, mediaFiles, id));
  }
}

/** Takes no write lock, since `media_files` is not synced. */
export async function deleteUnreferencedMedia(services: Services): Promise<void> {
  const owners = await services.database
    .selectDistinct({ orgId: mediaFiles.org_id })
    .from(mediaFiles);

  await runIndependently(owners, async ({ orgId }) => {
    const context = await loadTenantContext(services, orgId);
    await markUnreferencedFiles(context);
    await deleteExpiredFiles(context);
  });
}
