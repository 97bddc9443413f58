import { randomUUID } from 'node:crypto';
import { normalizePlate, normalizePlateChange } from '@domkrat/core/clients/plates';
import {
  hasVehicleIdentity,
  type CreateVehicleInput,
  type UpdateVehicleInput,
} from '@domkrat/core/clients/schemas';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { insertRows } from '../../database/insertRows';
import { vehicles, type VehicleRow } from '../../database/schema/clients';
import { ValidationError } from '../../errors';
import { mergePatch } from '../../writes/mergePatch';
import { patchRows } from '../../writes/patchRows';
import { getVehicle } from './queries';
import { warnAboutPlate, warnAboutUnfinishedOrder, warnAboutUnusualVin } from './warnings';

/** The batch form of `createVehicle`. It adds no warnings. */
export function createVehicles(
  context: TenantWriteContext,
  inputs: readonly (CreateVehicleInput & { id: string })[],
): Promise<void> {
  const rows = inputs.map((input) => ({
    ...normalizePlate(input.plate ?? '', input.plate_format),
    id: input.id,
    client_id: input.client_id,
    make: input.make ?? '',
    model: input.model ?? '',
    year: input.year,
    vin: input.vin ?? '',
    mileage: input.mileage,
  }));
  return insertRows(context, vehicles, rows);
}

export async function createVehicle(
  context: TenantWriteContext,
  { id = randomUUID(), ...fields }: CreateVehicleInput,
): Promise<string> {
  const { plate } = normalizePlate(fields.plate ?? '', fields.plate_format);
  await warnAboutPlate(context, id, plate);
  warnAboutUnusualVin(context, fields.vin);

  await createVehicles(context, [{ ...fields, id }]);
  return id;
}

/** A new `client_id` transfers the vehicle with its service history. Its orders keep their client. */
function mergeVehiclePatch(
  context: TenantWriteContext,
  vehicle: VehicleRow,
  patch: UpdateVehicleInput,
): Partial<VehicleRow> {
  const changes = mergePatch(context, 'vehicles', vehicle, {
    ...patch,
    changed_fields: normalizePlateChange(vehicle, patch.changed_fields),
  });

  if (!hasVehicleIdentity({ ...vehicle, ...changes })) {
    throw new ValidationError(
      'vehicle_identity_required',
      `plate, vin and make of vehicle ${vehicle.id} cannot all be empty`,
    );
  }

  if (changes.client_id && changes.client_id !== vehicle.client_id) {
    context.auditEvents.push({
      action: 'vehicle.transferred',
      entity_id: vehicle.id,
      details: { previous_client_id: vehicle.client_id, client_id: changes.client_id },
    });
  }
  return changes;
}

/** The batch form of `updateVehicle`, with the same audit entries. It adds no warnings. */
export function updateVehicles(
  context: TenantWriteContext,
  patches: readonly (UpdateVehicleInput & { id: string })[],
): Promise<void> {
  return patchRows(context, vehicles, patches, mergeVehiclePatch);
}

export async function updateVehicle(
  context: TenantWriteContext,
  id: string,
  patch: UpdateVehicleInput,
): Promise<string> {
  const vehicle = await getVehicle(context, id);
  const changes = mergeVehiclePatch(context, vehicle, patch);

  await warnAboutPlate(context, id, changes.plate);
  warnAboutUnusualVin(context, changes.vin);
  if (changes.client_id && changes.client_id !== vehicle.client_id) {
    await warnAboutUnfinishedOrder(context, vehicle);
  }
  if (typeof changes.mileage === 'number' && changes.mileage < (vehicle.mileage ?? 0)) {
    context.warnings.push({
      code: 'mileage_decreased',
      details: { previous_mileage: vehicle.mileage },
    });
  }

  await context.database
    .update(vehicles)
    .set(changes)
    .where(matchRow(context, vehicles, id));
  return id;
}
