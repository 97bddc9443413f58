import { randomUUID } from 'node:crypto';
import type { CreateServiceInput, UpdateServiceInput } from '@domkrat/core/catalogue/schemas';
import type { TenantWriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import { catalogueServices, type ServiceRow } from '../../database/schema/catalogue';
import { mergePatch } from '../../writes/mergePatch';
import { patchRows } from '../../writes/patchRows';

export function createServices(
  context: TenantWriteContext,
  inputs: readonly (CreateServiceInput & { id: string })[],
): Promise<void> {
  const rows = inputs.map((input) => ({
    id: input.id,
    name: input.name,
    price: input.price,
    unit: input.unit ?? 'piece',
    labour_hours: input.labour_hours ?? 0,
  }));
  return insertRows(context, catalogueServices, rows);
}

export async function createService(
  context: TenantWriteContext,
  { id = randomUUID(), ...fields }: CreateServiceInput,
): Promise<string> {
  await createServices(context, [{ ...fields, id }]);
  return id;
}

/** A new price is audited, and the replaced one joins `earlier_prices`. */
function mergeServicePatch(
  context: TenantWriteContext,
  service: ServiceRow,
  patch: UpdateServiceInput,
): Partial<ServiceRow> {
  const changes = mergePatch(context, 'services', service, patch);
  if (changes.price === undefined || changes.price === service.price) {
    return changes;
  }

  context.auditEvents.push({
    action: 'service.repriced',
    entity_id: service.id,
    details: { name: service.name, previous_price: service.price, price: changes.price },
  });
  const replacedPrice = { price: service.price, replaced_at: context.now };
  return { ...changes, earlier_prices: [replacedPrice, ...service.earlier_prices] };
}

export function updateServices(
  context: TenantWriteContext,
  patches: readonly (UpdateServiceInput & { id: string })[],
): Promise<void> {
  return patchRows(context, catalogueServices, patches, mergeServicePatch);
}

export async function updateService(
  context: TenantWriteContext,
  id: string,
  patch: UpdateServiceInput,
): Promise<string> {
  await updateServices(context, [{ ...patch, id }]);
  return id;
}
