import { integrationSchema, organisationSchema } from './schemas';

export type OrganisationResponseCode = never;

export const organisationSyncedTables = {
  organisations: organisationSchema,
  integrations: integrationSchema,
};
