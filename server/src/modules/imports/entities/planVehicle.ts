import { randomUUID } from 'node:crypto';
import { normalizePlate } from '@domkrat/core/clients/plates';
import { hasVehicleIdentity } from '@domkrat/core/clients/schemas';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import type { ClientIndex, StoredClient, StoredVehicle } from './clientIndex';
import type { VehicleValues } from './readClientRow';
import { isCompatible, normalizeKey, pickChangedValues } from './recordMatching';
import type { RowPatch } from './rowPatches';

const VEHICLE_DEFAULTS = {
  make: '',
  model: '',
  year: null,
  vin: '',
  mileage: null,
  archived: false,
  merged_plates: [],
};

export interface VehiclePlan {
  values: VehicleValues;
  notice: string | false;
  storedVehicle?: StoredVehicle;
  newVehicle?: StoredVehicle;
  vehiclePatch?: RowPatch<VehicleValues>;
}

function planVehicleUpdate(vehicle: StoredVehicle, values: VehicleValues): VehiclePlan {
  const changes = pickChangedValues(values, vehicle);
  const isMileageOutdated = (changes.mileage ?? Infinity) < (vehicle.mileage ?? 0);
  if (isMileageOutdated) {
    delete changes.mileage;
  }

  return {
    values: changes,
    notice: isMileageOutdated && 'Пробег не изменится: в файле он меньше записанного',
    storedVehicle: vehicle,
    vehiclePatch: { id: vehicle.id, changes },
  };
}

/** Finds by the plate, by the VIN when one side has no plate, or without both by the description. */
export function findVehicle(
  { vehicles }: StoredClient,
  { plate, vin, make, model, year }: VehicleValues,
): StoredVehicle | undefined {
  if (!plate && !vin) {
    const candidates = vehicles.filter(
      (vehicle) =>
        !!make &&
        normalizeKey(vehicle.make) === normalizeKey(make) &&
        isCompatible(model, vehicle.model) &&
        (!year || (vehicle.year ?? year) === year),
    );
    return candidates.find((vehicle) => !vehicle.plate && !vehicle.vin) ?? candidates[0];
  }

  return (
    vehicles.find(
      (vehicle) =>
        !!plate &&
        [vehicle.plate, ...vehicle.merged_plates].map(normalizeKey).includes(normalizeKey(plate)),
    ) ??
    vehicles.find(
      (vehicle) =>
        !!vin && normalizeKey(vehicle.vin) === normalizeKey(vin) && !(plate && vehicle.plate),
    )
  );
}

export function buildVehicle(client: StoredClient, values: VehicleValues): StoredVehicle {
  return {
    ...VEHICLE_DEFAULTS,
    ...pickChangedValues(values),
    ...normalizePlate(values.plate ?? ''),
    id: randomUUID(),
    client_id: client.id,
  };
}

export function planVehicle(
  index: ClientIndex,
  client: StoredClient,
  values: VehicleValues,
): VehiclePlan {
  const filledValues = pickChangedValues(values);
  if (!hasVehicleIdentity(values)) {
    const hasDetails = Object.keys(filledValues).length > 0;
    return { values: {}, notice: hasDetails && 'Автомобиль пропущен: нет госномера, марки и VIN' };
  }

  const vehicle = findVehicle(client, values);
  if (vehicle) {
    return planVehicleUpdate(vehicle, vehicle.plate ? { ...values, plate: undefined } : values);
  }

  const owner = index.findVehicleOwner(values);
  if (owner) {
    const label = values.plate ? `Госномер ${values.plate}` : `VIN ${values.vin}`;
    throw new RowRejection(`${label} уже записан за клиентом «${owner.name}»`, 'duplicate_row');
  }
  return { values: filledValues, notice: false, newVehicle: buildVehicle(client, values) };
}
