import { randomUUID } from 'node:crypto';
import type { CreatePackageInput } from '@domkrat/core/catalogue/schemas';
import type { TenantWriteContext } from '../../context';
import { servicePackages } from '../../database/schema/catalogue';
import { assertLineReferences } from './assertLineReferences';

export async function createPackage(
  context: TenantWriteContext,
  { id = randomUUID(), name, lines }: CreatePackageInput,
): Promise<string> {
  await assertLineReferences(context, lines);

  await context.database
    .insert(servicePackages)
    .values({ org_id: context.organisation.id, id, name, lines });
  return id;
}
