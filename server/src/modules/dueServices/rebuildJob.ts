import { and, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { vehicles } from '../../database/schema/clients';
import { defineJobHandler, enqueueJob } from '../../jobs/job';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { refreshDueServices } from './dueServiceWrites';

/** Small, because a batch holds the organisation's lock. */
const BATCH_SIZE = 200;

const rebuildJob = { name: 'rebuild_due_services', payloadSchema: z.object({}) };

/** Recalculates every vehicle in the background, after a change of a periodic service. */
export async function enqueueDueServiceRebuild(context: TenantWriteContext): Promise<void> {
  await enqueueJob(
    context,
    rebuildJob,
    {},
    { jobKey: `${rebuildJob.name}:${context.organisation.id}` },
  );
}

/** Returns the id after which the next batch starts, or undefined after the last batch. */
async function refreshNextBatch(
  context: TenantWriteContext,
  lastId: string | undefined,
): Promise<string | undefined> {
  const rows = await context.database
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(and(matchTenant(context, vehicles), lastId ? gt(vehicles.id, lastId) : undefined))
    .orderBy(vehicles.id)
    .limit(BATCH_SIZE);
  const vehicleIds = rows.map((row) => row.id);

  await refreshDueServices(context, vehicleIds);
  return vehicleIds[BATCH_SIZE - 1];
}

export const rebuildHandler = defineJobHandler(rebuildJob, async ({ services, organisation }) => {
  let lastId: string | undefined;
  do {
    lastId = await runTenantWrite(services, organisation.id, (context) =>
      refreshNextBatch(context, lastId),
    );
  } while (lastId);
});
