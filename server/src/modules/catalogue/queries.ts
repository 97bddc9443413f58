import type { TenantContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import {
  catalogueServices,
  servicePackages,
  type PackageRow,
  type ServiceRow,
} from '../../database/schema/catalogue';

export function getServiceRow(context: TenantContext, id: string): Promise<ServiceRow> {
  return getRowById(context, catalogueServices, id);
}

export function getPackageRow(context: TenantContext, id: string): Promise<PackageRow> {
  return getRowById(context, servicePackages, id);
}
