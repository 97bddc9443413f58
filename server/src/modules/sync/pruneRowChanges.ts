import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { eq, gt, lte, sql } from 'drizzle-orm';
import { deleteInBatches } from '../../database/deleteInBatches';
import { organisations } from '../../database/schema/organisations';
import { rowChanges, syncCheckpoints } from '../../database/schema/sync';
import { processAllItems } from '../../jobs/processAllItems';
import type { Services } from '../../services';

const CHECKPOINT_INTERVAL_MS = 30 * DAY_MS;

/** Replaces each expired checkpoint, whose revision becomes `pruned_revision`. */
async function advanceCheckpoints({ database, clock }: Services): Promise<void> {
  const now = clock.now().toISOString();
  const currentCheckpoints = database
    .select({
      org_id: organisations.id,
      checkpoint_revision: organisations.current_revision,
      recorded_at: sql`${now}::timestamptz`.as('recorded_at'),
      pruned_revision: sql`0`.as('pruned_revision'),
    })
    .from(organisations)
    .orderBy(organisations.id);

  await database
    .insert(syncCheckpoints)
    .select(currentCheckpoints)
    .onConflictDoUpdate({
      target: syncCheckpoints.org_id,
      set: {
        pruned_revision: syncCheckpoints.checkpoint_revision,
        checkpoint_revision: sql`excluded.checkpoint_revision`,
        recorded_at: now,
      },
      setWhere: lte(syncCheckpoints.recorded_at, addMilliseconds(now, -CHECKPOINT_INTERVAL_MS)),
    });
}

/** Deletes the changes up to `pruned_revision`. An older cursor starts a full sync. */
export async function pruneRowChanges(services: Services): Promise<void> {
  const { database } = services;
  await advanceCheckpoints(services);

  const checkpoints = await database
    .select()
    .from(syncCheckpoints)
    .where(gt(syncCheckpoints.pruned_revision, 0));
  await processAllItems(checkpoints, ({ org_id, pruned_revision }) =>
    deleteInBatches(
      database,
      rowChanges,
      eq(rowChanges.org_id, org_id),
      lte(rowChanges.change_revision, pruned_revision),
    ),
  );
}
