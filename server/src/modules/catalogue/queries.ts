import type { TenantContext } from '../../context';
import { defineRowsByIdQuery } from '../../database/defineRowsByIdQuery';
import {
  catalogueServices,
  servicePackages,
  type PackageRow,
  type ServiceRow,
} from '../../database/schema/catalogue';
import { NotFoundError } from '../../errors';

export const listServiceRowsByIds = defineRowsByIdQuery(catalogueServices);

export async function getServiceRow(context: TenantContext, id: string): Promise<ServiceRow> {
  const [service] = await listServiceRowsByIds(context, [id]);

  if (!service) {
    throw new NotFoundError('Service', id);
  }
  return service;
}

export const listPackageRowsByIds = defineRowsByIdQuery(servicePackages);

export async function getPackageRow(context: TenantContext, id: string): Promise<PackageRow> {
  const [servicePackage] = await listPackageRowsByIds(context, [id]);

  if (!servicePackage) {
    throw new NotFoundError('ServicePackage', id);
  }
  return servicePackage;
}
