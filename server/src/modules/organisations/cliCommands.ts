import { emailSchema, idSchema, nameSchema, phoneSchema } from '@domkrat/core/common/fieldSchemas';
import { isValidTimeZone } from '@domkrat/core/common/localTime';
import { taxIdSchema } from '@domkrat/core/organisations/settingsSchemas';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineCliCommand } from '../../cli/cliCommand';
import { organisations } from '../../database/schema/organisations';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { createOrganisation } from './createOrganisation';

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
    name: 'create-organisation',
    description: 'Create an organisation and its first director',
    flags: {
      '--name <name>': 'name of the shop',
      '--tax-id <inn>': 'INN (optional)',
      '--time-zone <zone>': 'IANA time zone (default: Europe/Moscow)',
      '--director-name <name>': 'full name of the director',
      '--director-email <email>': 'login of the director',
      '--director-phone <phone>': 'login of the director, instead of or beside the email',
    },
    optionsSchema: z
      .object({
        name: nameSchema,
        taxId: taxIdSchema.optional(),
        timeZone: z.string().refine(isValidTimeZone).default('Europe/Moscow'),
        directorName: nameSchema,
        directorEmail: emailSchema.optional(),
        directorPhone: phoneSchema.optional(),
      })
      .refine((options) => options.directorEmail ?? options.directorPhone, {
        path: ['directorEmail'],
      }),
    run: (services, options) =>
      createOrganisation(services, {
        name: options.name,
        tax_id: options.taxId,
        time_zone: options.timeZone,
        director: {
          name: options.directorName,
          email: options.directorEmail,
          phone: options.directorPhone,
        },
      }),
  }),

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
