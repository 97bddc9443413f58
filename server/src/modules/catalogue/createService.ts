import { randomUUID } from 'node:crypto';
import type { CreateServiceInput } from '@domkrat/core/catalogue/schemas';
import type { TenantWriteContext } from '../../context';
import { catalogueServices } from '../../database/schema/catalogue';

export async function createService(
  context: TenantWriteContext,
  { id = randomUUID(), name, price, unit, labour_hours }: CreateServiceInput,
): Promise<string> {
  await context.database
    .insert(catalogueServices)
    .values({ org_id: context.organisation.id, id, name, price, unit, labour_hours });

  return id;
}
