import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineCliCommand } from '../../cliCommand';
import { organisations } from '../../database/schema/organisations';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';

/**
 * After a restore the revision counter issues numbers that phones have already seen, so their
 * cursors would skip the new changes. A new `sync_epoch` invalidates every cursor.
 */
export async function rotateSyncEpoch(services: Services, orgId: string): Promise<void> {
  await runTenantWrite(services, orgId, ({ database }) =>
    database
      .update(organisations)
      .set({ sync_epoch: randomUUID() })
      .where(eq(organisations.id, orgId)),
  );
}

/** Returns the number of organisations. */
export async function rotateAllSyncEpochs(services: Services): Promise<number> {
  const rows = await services.database.select({ id: organisations.id }).from(organisations);

  for (const { id } of rows) {
    await rotateSyncEpoch(services, id);
  }
  return rows.length;
}

export const rotateSyncEpochCommand = defineCliCommand({
  name: 'rotate-sync-epoch',
  description: 'Make every phone sync from scratch',
  flags: {},
  optionsSchema: z.object({}),
  run: async (services) => ({ organisation_count: await rotateAllSyncEpochs(services) }),
});
