import { getDefaultServiceQty } from '@domkrat/core/catalogue/serviceQuantity';
import type { NewLine } from '@domkrat/core/orders/inputSchemas';
import type { ArrivalInput } from '@domkrat/core/schedule/schemas';
import { sortBy } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { listRowsByIds } from '../../database/rowsById';
import { catalogueServices } from '../../database/schema/catalogue';
import type { BookingRow } from '../../database/schema/schedule';
import { ConflictError, ValidationError } from '../../errors';
import { getSystemColumnId } from '../board/queries';
import { getVehicle } from '../clients/queries';
import { createOrder } from '../orders/createOrder';
import { assertOrderUnfinished } from '../orders/orderChecks';
import { getOrderRow } from '../orders/queries';
import { updateOrder } from '../orders/updateOrder';
import { auditBooking } from '../schedule/bookingEvents';
import type { BookingSubject } from '../schedule/bookingReferences';
import { saveBookingChanges } from '../schedule/bookingWrites';
import { getBooking } from '../schedule/queries';
import { copyHiddenCallerPhone } from './copyHiddenCallerPhone';

async function buildServiceLines(context: WriteContext, booking: BookingRow): Promise<NewLine[]> {
  const services = await listRowsByIds(context, catalogueServices, booking.service_ids);

  return sortBy(services, [({ id }) => booking.service_ids.indexOf(id)]).map((service) => ({
    kind: 'service',
    service_id: service.id,
    name: service.name,
    qty: getDefaultServiceQty(service),
    price: service.price,
    mechanic_id: booking.mechanic_id,
  }));
}

async function createBookedOrder(
  context: WriteContext,
  booking: BookingRow,
  vehicleId: string | null,
): Promise<BookingSubject> {
  if (!vehicleId) {
    throw new ValidationError(
      'booking_vehicle_required',
      `Neither booking ${booking.id} nor the request has a vehicle_id`,
    );
  }

  const vehicle = await getVehicle(context, vehicleId);
  const owner = { client_id: vehicle.client_id, vehicle_id: vehicle.id };
  const lines = await buildServiceLines(context, booking);
  const orderId = await createOrder(context, { ...owner, complaint: booking.notes, lines });

  return { ...owner, order_id: orderId };
}

async function openLinkedOrder(context: WriteContext, orderId: string): Promise<BookingSubject> {
  const order = await getOrderRow(context, orderId);
  assertOrderUnfinished(order);

  if (order.status === 'draft') {
    const column_id = await getSystemColumnId(context, 'intake');
    await updateOrder(context, orderId, { changed_fields: { column_id } });
  }
  return { order_id: orderId, client_id: order.client_id, vehicle_id: order.vehicle_id };
}

/**
 * Creates the booking's order, or opens its draft. A repeated call, such as one from a second
 * device, changes nothing.
 */
export async function recordArrival(
  context: WriteContext,
  id: string,
  input: ArrivalInput,
): Promise<string> {
  const booking = await getBooking(context, id);
  if (booking.status === 'arrived') {
    return id;
  }
  if (booking.status !== 'booked') {
    throw new ConflictError('booking_not_active', `Booking ${id} has status ${booking.status}`);
  }

  const subject = booking.order_id
    ? await openLinkedOrder(context, booking.order_id)
    : await createBookedOrder(context, booking, input.vehicle_id ?? booking.vehicle_id);

  await copyHiddenCallerPhone(context, booking, subject.client_id);
  await saveBookingChanges(context, id, { ...subject, status: 'arrived' });
  await auditBooking(context, 'booking.arrived', { ...booking, ...subject });
  return id;
}
