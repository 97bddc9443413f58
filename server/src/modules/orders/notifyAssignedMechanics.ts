import { compact, difference } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import type { VehicleRow } from '../../database/schema/clients';
import type { WorkOrderRow } from '../../database/schema/orders';
import { getVehicle } from '../clients/queries';
import { notifyEmployees } from '../notifications/notifyEmployees';

export interface OrderHeading extends Pick<WorkOrderRow, 'id' | 'number' | 'vehicle_id'> {
  /** The row of `vehicle_id`, when the caller has loaded it. */
  vehicle?: VehicleRow;
}

/** A mechanic is notified about their first assignment in the order, unless they made it. */
export async function notifyAssignedMechanics(
  context: TenantWriteContext,
  order: OrderHeading,
  { previousIds, nextIds }: { previousIds: string[]; nextIds: string[] },
): Promise<void> {
  const mechanicIds = difference(nextIds, compact([...previousIds, context.employee?.id]));
  if (mechanicIds.length === 0) {
    return;
  }

  const vehicle =
    order.vehicle_id && (order.vehicle ?? (await getVehicle(context, order.vehicle_id)));
  await notifyEmployees(context, mechanicIds, {
    kind: 'order_assigned',
    title: `Вам назначен заказ № ${order.number}`,
    body: vehicle
      ? compact([vehicle.make, vehicle.model, vehicle.plate]).join(' ')
      : 'Без автомобиля',
    screen_path: `order/${order.id}`,
  });
}
