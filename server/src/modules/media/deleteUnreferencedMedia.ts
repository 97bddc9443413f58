import { rm } from 'node:fs/promises';
import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { and, eq, isNotNull, isNull, lt, not, or, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchAny, matchRow, matchRows, matchTenant } from '../../database/conditions';
import { runTransaction, type Database } from '../../database/connection';
import { loadTenantContext } from '../../database/organisationQueries';
import { mediaFiles } from '../../database/schema/media';
import { processAllItems } from '../../jobs/processAllItems';
import type { Services } from '../../services';
import { addMediaUsage, FILE_OVERHEAD_BYTE_COUNT } from './mediaQuota';
import { getMediaFileDirectory } from './mediaStorage';

const GRACE_PERIOD_MS = 90 * DAY_MS;

type ArrayColumn = { table_name: string; column_name: string };

/**
 * Returns every `text[]` and `uuid[]` column. Any of them can hold media ids, and PostgreSQL's
 * catalog includes a new one as soon as its migration runs.
 */
async function listArrayColumns(database: Database): Promise<ArrayColumn[]> {
  const { rows } = await database.execute<ArrayColumn>(sql`
    select table_name, column_name from information_schema.columns
    where table_schema = current_schema() and udt_name in ('_text', '_uuid')
  `);
  return rows;
}

async function listUnreferencedIds(
  context: TenantContext,
  columns: ArrayColumn[],
): Promise<string[]> {
  const exclusions = columns.map(
    ({ table_name, column_name }) => sql`
      except select lower(unnest(${sql.identifier(column_name)})::text)
      from ${sql.identifier(table_name)} where org_id = ${context.organisation.id}`,
  );
  const { rows } = await context.database.execute<{ id: string }>(sql`
    select ${mediaFiles.id}::text from ${mediaFiles} where ${matchTenant(context, mediaFiles)}
    ${sql.join(exclusions)}
  `);

  return rows.map(({ id }) => id);
}

/** Starts the grace period of newly unreferenced files, and cancels that of referenced ones. */
async function markUnreferencedFiles(context: TenantContext, ids: string[]): Promise<void> {
  await context.database
    .update(mediaFiles)
    .set({ unreferenced_since: context.now })
    .where(and(matchRows(context, mediaFiles, ids), isNull(mediaFiles.unreferenced_since)));
  await context.database
    .update(mediaFiles)
    .set({ unreferenced_since: null, was_referenced: true })
    .where(
      and(
        matchTenant(context, mediaFiles),
        or(isNotNull(mediaFiles.unreferenced_since), not(mediaFiles.was_referenced)),
        not(matchAny(mediaFiles.id, ids)),
      ),
    );
}

function deleteFileRow(context: TenantContext, id: string): Promise<void> {
  return runTransaction(context.services.pool, 'write', async (database) => {
    const [file] = await database
      .delete(mediaFiles)
      .where(matchRow(context, mediaFiles, id))
      .returning();

    if (file) {
      await addMediaUsage({ ...context, database }, -(file.byte_count + FILE_OVERHEAD_BYTE_COUNT));
    }
  });
}

/**
 * Keeps a photo that no record has referred to yet, because its edit can wait on a phone for any
 * time. A video is attached only online.
 */
async function deleteExpiredFiles(context: TenantContext): Promise<void> {
  const cutoffTime = addMilliseconds(context.now, -GRACE_PERIOD_MS);
  const expiredFiles = await context.database
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(
      and(
        matchTenant(context, mediaFiles),
        lt(mediaFiles.unreferenced_since, cutoffTime),
        or(mediaFiles.was_referenced, eq(mediaFiles.kind, 'video')),
      ),
    );

  // The row is deleted last, so the next run completes an interrupted deletion.
  for (const { id } of expiredFiles) {
    await rm(getMediaFileDirectory(context, id), { recursive: true, force: true });
    await deleteFileRow(context, id);
  }
}

/** Takes no write lock, since `media_files` is not synced. */
export async function deleteUnreferencedMedia(services: Services): Promise<void> {
  const columns = await listArrayColumns(services.database);
  const owners = await services.database
    .selectDistinct({ orgId: mediaFiles.org_id })
    .from(mediaFiles);

  await processAllItems(owners, async ({ orgId }) => {
    const context = await loadTenantContext(services, orgId);
    await markUnreferencedFiles(context, await listUnreferencedIds(context, columns));
    await deleteExpiredFiles(context);
  });
}
