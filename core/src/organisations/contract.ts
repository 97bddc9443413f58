import { integrationSchema, organisationSchema } from './schemas';

export const organisationSyncedTables = {
  organisations: organisationSchema,
  integrations: integrationSchema,
};
