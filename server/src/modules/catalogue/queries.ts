import { and, eq, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchAny, matchRows } from '../../database/conditions';
import { definePreparedQuery } from '../../database/connection';
import { NotFoundError } from '../../errors';
import { catalogueServices, servicePackages, type PackageRow, type ServiceRow } from './tables';

const prepareServicesSelect = definePreparedQuery((database) =>
  database
    .select()
    .from(catalogueServices)
    .where(
      and(
        eq(catalogueServices.org_id, sql.placeholder('orgId')),
        matchAny(catalogueServices.id, sql.placeholder('ids')),
      ),
    )
    .prepare('select_services_by_ids'),
);

export async function listServiceRowsByIds(
  context: TenantContext,
  ids: string[],
): Promise<ServiceRow[]> {
  if (ids.length === 0) {
    return [];
  }
  return prepareServicesSelect(context.database).execute({ orgId: context.organisation.id, ids });
}

export async function getServiceRow(context: TenantContext, id: string): Promise<ServiceRow> {
  const [service] = await listServiceRowsByIds(context, [id]);

  if (!service) {
    throw new NotFoundError('Service', id);
  }
  return service;
}

export function listPackageRowsByIds(context: TenantContext, ids: string[]): Promise<PackageRow[]> {
  return context.database
    .select()
    .from(servicePackages)
    .where(matchRows(context, servicePackages, ids));
}

export async function getPackageRow(context: TenantContext, id: string): Promise<PackageRow> {
  const [servicePackage] = await listPackageRowsByIds(context, [id]);

  if (!servicePackage) {
    throw new NotFoundError('ServicePackage', id);
  }
  return servicePackage;
}
