import { normalizePlateChange } from '@domkrat/core/clients/plates';
import type { UpdateVehicleInput } from '@domkrat/core/clients/schemas';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { vehicles } from '../../database/schema/clients';
import { mergePatch } from '../../writes/mergePatch';
import { getVehicle } from './queries';
import { warnAboutDuplicatePlate, warnAboutUnusualVin } from './warnings';

/** A new `client_id` transfers the vehicle with its service history. Its orders keep their client. */
export async function updateVehicle(
  context: TenantWriteContext,
  id: string,
  patch: UpdateVehicleInput,
): Promise<string> {
  const vehicle = await getVehicle(context, id);
  const changes = mergePatch(context, 'vehicles', vehicle, {
    ...patch,
    changed_fields: normalizePlateChange(vehicle, patch.changed_fields),
  });

  if (changes.plate) {
    await warnAboutDuplicatePlate(context, id, changes.plate);
  }
  warnAboutUnusualVin(context, changes.vin);
  if (typeof changes.mileage === 'number' && changes.mileage < (vehicle.mileage ?? 0)) {
    context.warnings.push({
      code: 'mileage_decreased',
      details: { previous_mileage: vehicle.mileage },
    });
  }
  if (changes.client_id && changes.client_id !== vehicle.client_id) {
    context.auditEvents.push({
      action: 'vehicle.transferred',
      entity_id: id,
      details: { previous_client_id: vehicle.client_id, client_id: changes.client_id },
    });
  }

  await context.database
    .update(vehicles)
    .set(changes)
    .where(matchRow(context, vehicles, id));
  return id;
}
