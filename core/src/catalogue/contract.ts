import { servicePackageSchema, serviceSchema } from './schemas';

export const catalogueSyncedTables = {
  services: serviceSchema,
  service_packages: servicePackageSchema,
};
