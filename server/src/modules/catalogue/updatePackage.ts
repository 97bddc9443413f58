import type { UpdatePackageInput } from '@domkrat/core/catalogue/schemas';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { servicePackages } from '../../database/schema/catalogue';
import { mergePatch } from '../../writes/mergePatch';
import { assertLineReferences } from './assertLineReferences';
import { getPackageRow } from './queries';

/** `lines` merges as one field: the later edit replaces the whole list. */
export async function updatePackage(
  context: TenantWriteContext,
  id: string,
  patch: UpdatePackageInput,
): Promise<string> {
  const servicePackage = await getPackageRow(context, id);
  const changes = mergePatch(context, 'service_packages', servicePackage, patch);

  await assertLineReferences(context, changes.lines ?? []);

  await context.database
    .update(servicePackages)
    .set(changes)
    .where(matchRow(context, servicePackages, id));
  return id;
}
