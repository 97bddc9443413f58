import type { WorkOrder } from './schemas';

type OrderMileage = Pick<WorkOrder, 'vehicle_id' | 'mileage' | 'previous_mileage'>;

interface VehicleMileage {
  id: string;
  mileage: number | null;
}

interface MileageChange {
  previous_mileage: number | null;
  vehicleUpdates: VehicleMileage[];
}

function getReading({ vehicle_id, mileage }: OrderMileage): VehicleMileage | null {
  return vehicle_id && mileage !== null ? { id: vehicle_id, mileage } : null;
}

/**
 * Copies an order's mileage to its vehicle. A vehicle that loses the order's reading returns to its
 * previous mileage, unless it has another reading by now. `before` is null for a new order.
 */
export function calculateMileageChange(
  before: OrderMileage | null,
  after: OrderMileage,
  getVehicleMileage: (vehicleId: string) => number | null | undefined,
): MileageChange {
  const oldReading = before && getReading(before);
  const newReading = getReading(after);

  if (newReading && newReading.id === oldReading?.id) {
    const vehicleUpdates = newReading.mileage === oldReading.mileage ? [] : [newReading];
    return { previous_mileage: after.previous_mileage, vehicleUpdates };
  }

  const vehicleUpdates = newReading ? [newReading] : [];
  if (oldReading && getVehicleMileage(oldReading.id) === oldReading.mileage) {
    vehicleUpdates.push({ id: oldReading.id, mileage: after.previous_mileage });
  }
  return {
    previous_mileage: (newReading && getVehicleMileage(newReading.id)) ?? null,
    vehicleUpdates,
  };
}
