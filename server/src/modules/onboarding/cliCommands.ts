import { emailSchema, nameSchema, phoneSchema } from '@domkrat/core/common/fieldSchemas';
import { isValidTimeZone } from '@domkrat/core/common/localTime';
import { taxIdSchema } from '@domkrat/core/organisations/settingsSchemas';
import { z } from 'zod';
import { defineCliCommand } from '../../cliCommand';
import { createOrganisation } from '../onboarding/createOrganisation';

export const createOrganisationCommand = defineCliCommand({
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
});
