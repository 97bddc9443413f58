import type { ModuleContract } from '../api/moduleContract';
import { integrationSchema, organisationSchema } from './schemas';

export const organisationContract = {
  responseCodes: [],
  syncedTables: {
    organisations: organisationSchema,
    integrations: integrationSchema,
  },
} as const satisfies ModuleContract;
