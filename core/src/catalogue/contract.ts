import { servicePackageSchema, serviceSchema } from './schemas';

export type CatalogueResponseCode = never;

export const catalogueSyncedTables = {
  services: serviceSchema,
  service_packages: servicePackageSchema,
};
