import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { TenantContext } from '../../context';
import { getRowById, listRowsByIds } from '../../database/rowsById';
import { catalogueServices } from '../../database/schema/catalogue';
import { clients, vehicles } from '../../database/schema/clients';
import { workOrders } from '../../database/schema/orders';
import type { BookingRow } from '../../database/schema/schedule';
import { ConflictError, NotFoundError, ValidationError } from '../../errors';

export type BookingSubject = Pick<BookingRow, 'order_id' | 'client_id' | 'vehicle_id'>;

/** Takes the client and the vehicle from the order, or else the client from the vehicle. */
export async function resolveSubject(
  context: TenantContext,
  { order_id = null, client_id = null, vehicle_id = null }: Partial<BookingSubject>,
): Promise<BookingSubject> {
  if (order_id) {
    const order = await getRowById(context, workOrders, order_id);
    if (isOrderFinished(order)) {
      throw new ConflictError(
        'booking_order_finished',
        `Order ${order_id} has status ${order.status}`,
      );
    }
    return { order_id, client_id: order.client_id, vehicle_id: order.vehicle_id };
  }

  if (client_id) {
    await getRowById(context, clients, client_id);
  }
  if (vehicle_id) {
    const vehicle = await getRowById(context, vehicles, vehicle_id);
    if (client_id && client_id !== vehicle.client_id) {
      throw new ValidationError(
        'booking_vehicle_mismatch',
        `Vehicle ${vehicle_id} does not belong to client ${client_id}`,
      );
    }
    return { order_id, client_id: vehicle.client_id, vehicle_id };
  }

  return { order_id, client_id, vehicle_id };
}

/** `service_ids` is an array column, which has no foreign key. */
export async function assertServicesExist(
  context: TenantContext,
  serviceIds: string[] = [],
): Promise<void> {
  if (serviceIds.length === 0) {
    return;
  }

  const services = await listRowsByIds(context, catalogueServices, serviceIds);
  const missingId = serviceIds.find((id) => !services.some((service) => service.id === id));
  if (missingId) {
    throw new NotFoundError('Service', missingId);
  }
}
