import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineCliCommand } from '../../cliCommand';
import { organisations } from '../../database/schema/organisations';
import { runTenantWrite } from '../../writes/runTenantWrite';

/**
 * After a restore the revision counter issues numbers that phones have already seen, so their
 * cursors would skip the new changes. A new `sync_epoch` invalidates every cursor.
 */
export const rotateSyncEpochCommand = defineCliCommand({
  name: 'rotate-sync-epoch',
  description: 'Make every phone sync from scratch; run it after a restore from backup',
  flags: {},
  optionsSchema: z.object({}),
  async run(services) {
    const rows = await services.database.select({ id: organisations.id }).from(organisations);

    for (const { id } of rows) {
      await runTenantWrite(services, id, ({ database }) =>
        database
          .update(organisations)
          .set({ sync_epoch: randomUUID() })
          .where(eq(organisations.id, id)),
      );
    }
    return { organisation_count: rows.length };
  },
});
