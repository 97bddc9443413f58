import type { ModuleContract } from '../api/moduleContract';
import { servicePackageSchema, serviceSchema } from './schemas';

export const catalogueContract = {
  responseCodes: [],
  syncedTables: {
    services: serviceSchema,
    service_packages: servicePackageSchema,
  },
} as const satisfies ModuleContract;
