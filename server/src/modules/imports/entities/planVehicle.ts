import { randomUUID } from 'node:crypto';
import { normalizePlate } from '@domkrat/core/clients/plates';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import type { ClientIndex, StoredClient, StoredVehicle } from './clientIndex';
import type { VehicleValues } from './readClientRow';
import { normalizeKey, pickChangedValues } from './recordMatching';
import type { RowPatch } from './rowPatches';

const VEHICLE_DEFAULTS = {
  make: '',
  model: '',
  year: null,
  vin: '',
  mileage: null,
  archived: false,
};

export interface VehiclePlan {
  values: VehicleValues;
  notice: string | false;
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
    vehiclePatch: { id: vehicle.id, changes },
  };
}

export function planVehicle(
  index: ClientIndex,
  client: StoredClient,
  { plate, ...details }: VehicleValues,
): VehiclePlan {
  const filledDetails = pickChangedValues(details);
  if (!plate) {
    const hasDetails = Object.keys(filledDetails).length > 0;
    return { values: {}, notice: hasDetails && 'Автомобиль пропущен: не указан госномер' };
  }

  const vehicle = client.vehicles.find(
    (candidate) => normalizeKey(candidate.plate) === normalizeKey(plate),
  );
  if (vehicle) {
    return planVehicleUpdate(vehicle, details);
  }

  const owner = index.findPlateOwner(plate);
  if (owner) {
    throw new RowRejection(
      `Госномер ${plate} уже записан за клиентом «${owner.name}»`,
      'duplicate_row',
    );
  }
  return {
    values: { plate, ...filledDetails },
    notice: false,
    newVehicle: {
      ...VEHICLE_DEFAULTS,
      ...filledDetails,
      ...normalizePlate(plate),
      id: randomUUID(),
      client_id: client.id,
    },
  };
}
