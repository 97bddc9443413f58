import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineCliCommand } from '../../cliCommand';
import { organisations } from '../../database/schema/organisations';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';

export function setSuspension(
  services: Services,
  orgId: string,
  suspended: boolean,
): Promise<object> {
  return runTenantWrite(services, orgId, async ({ database }) => {
    await database.update(organisations).set({ suspended }).where(eq(organisations.id, orgId));
    return { org_id: orgId, suspended };
  });
}

export const organisationCliCommands = [
  defineCliCommand({
    name: 'list-organisations',
    description: 'List all organisations',
    flags: {},
    optionsSchema: z.object({}),
    run: ({ database }) =>
      database
        .select({
          org_id: organisations.id,
          name: organisations.name,
          suspended: organisations.suspended,
        })
        .from(organisations)
        .orderBy(organisations.created_at),
  }),

  defineCliCommand({
    name: 'suspend-organisation',
    description: 'Reject all requests of an organisation and keep its data',
    flags: { '--org-id <id>': 'id of the organisation' },
    optionsSchema: z.object({ orgId: idSchema }),
    run: (services, { orgId }) => setSuspension(services, orgId, true),
  }),

  defineCliCommand({
    name: 'resume-organisation',
    description: 'Restore the access of a suspended organisation',
    flags: { '--org-id <id>': 'id of the organisation' },
    optionsSchema: z.object({ orgId: idSchema }),
    run: (services, { orgId }) => setSuspension(services, orgId, false),
  }),
];
