import { calculateMileageChange } from '@domkrat/core/orders/mileage';
import { compact } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { listRowsByIds } from '../../database/rowsById';
import { vehicles } from '../../database/schema/clients';
import type { WorkOrderRow } from '../../database/schema/orders';
import { updateVehicle, updateVehicles } from '../clients/vehicleWrites';

type OrderMileage = Pick<WorkOrderRow, 'vehicle_id' | 'mileage' | 'previous_mileage'>;

/** Updates the vehicles that gain or lose the order's mileage, and returns its `previous_mileage`. */
export async function propagateMileage(
  context: TenantWriteContext,
  { before, after }: { before: OrderMileage | null; after: OrderMileage },
  editedAt: string | undefined,
): Promise<number | null> {
  const ordersWithMileage = compact([before, after]).filter((order) => order.mileage !== null);
  const vehicleIds = compact(ordersWithMileage.map((order) => order.vehicle_id));
  const vehicleRows = await listRowsByIds(context, vehicles, vehicleIds);
  const { previous_mileage, vehicleUpdates } = calculateMileageChange(
    before,
    after,
    (vehicleId) => vehicleRows.find(({ id }) => id === vehicleId)?.mileage,
  );

  for (const { id, mileage } of vehicleUpdates) {
    const patch = { changed_fields: { mileage }, edited_at: editedAt };
    const isNewReading = id === after.vehicle_id && after.mileage !== null;
    // The batch form does not warn that a restored mileage is lower.
    await (isNewReading
      ? updateVehicle(context, id, patch)
      : updateVehicles(context, [{ id, ...patch }]));
  }
  return previous_mileage;
}
