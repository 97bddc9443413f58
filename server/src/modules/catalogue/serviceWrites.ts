import { randomUUID } from 'node:crypto';
import type { CreateServiceInput, UpdateServiceInput } from '@domkrat/core/catalogue/schemas';
import { isPeriodicService } from '@domkrat/core/dueServices/calculateDueServices';
import type { TenantWriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import { catalogueServices, type ServiceRow } from '../../database/schema/catalogue';
import { mergePatch } from '../../writes/mergePatch';
import { patchRows } from '../../writes/patchRows';
import { enqueueDueServiceRebuild } from '../dueServices/rebuildJob';

/** A line without `service_id` counts by its name, so `name` also moves due dates. */
const DUE_DATE_FIELDS = ['name', 'interval_months', 'interval_km', 'archived'] as const;

export async function createServices(
  context: TenantWriteContext,
  inputs: readonly (CreateServiceInput & { id: string })[],
): Promise<void> {
  const rows = inputs.map((input) => ({
    id: input.id,
    name: input.name,
    price: input.price,
    unit: input.unit ?? 'piece',
    labour_hours: input.labour_hours ?? 0,
    interval_months: input.interval_months,
    interval_km: input.interval_km,
  }));
  await insertRows(context, catalogueServices, rows);
  if (rows.some(isPeriodicService)) {
    await enqueueDueServiceRebuild(context);
  }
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

export async function updateServices(
  context: TenantWriteContext,
  patches: readonly (UpdateServiceInput & { id: string })[],
): Promise<void> {
  await patchRows(context, catalogueServices, patches, mergeServicePatch);
  if (patches.some((patch) => DUE_DATE_FIELDS.some((field) => field in patch.changed_fields))) {
    await enqueueDueServiceRebuild(context);
  }
}

export async function updateService(
  context: TenantWriteContext,
  id: string,
  patch: UpdateServiceInput,
): Promise<string> {
  await updateServices(context, [{ ...patch, id }]);
  return id;
}
