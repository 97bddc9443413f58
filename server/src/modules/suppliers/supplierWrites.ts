import { randomUUID } from 'node:crypto';
import type { CreateSupplierInput, UpdateSupplierInput } from '@domkrat/core/suppliers/schemas';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { suppliers } from '../../database/schema/suppliers';
import { ConflictError } from '../../errors';
import { mergePatch } from '../../writes/mergePatch';
import { getSupplier } from './queries';

export async function createSupplier(
  context: TenantWriteContext,
  { id = randomUUID(), ...fields }: CreateSupplierInput,
): Promise<string> {
  await context.database
    .insert(suppliers)
    .values({ ...fields, org_id: context.organisation.id, id });
  return id;
}

export async function updateSupplier(
  context: TenantWriteContext,
  id: string,
  patch: UpdateSupplierInput,
): Promise<string> {
  const supplier = await getSupplier(context, id);

  const changes = mergePatch(context, 'suppliers', supplier, patch);
  if (changes.archived && supplier.debt !== 0) {
    throw new ConflictError(
      'supplier_has_debt',
      `Supplier ${id} with debt ${supplier.debt} cannot be archived`,
    );
  }

  await context.database
    .update(suppliers)
    .set(changes)
    .where(matchRow(context, suppliers, id));
  return id;
}
