import { getDefaultServiceQty } from '@domkrat/core/catalogue/serviceQuantity';
import type { NewLine } from '@domkrat/core/orders/inputSchemas';
import { getJobId } from '@domkrat/core/schedule/jobs';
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
import type { BookingSubject } from '../schedule/bookingReferences';
import { assertPlanCurrent, assignSlots, saveJobEdits } from '../schedule/jobEdits';
import { getBooking, loadJobParts } from '../schedule/queries';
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
 * Creates the one order of the booking's group, or opens its draft, and moves the job to `plan`.
 * A repeated call, such as one from a second device or for another part, changes nothing.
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

  const previousParts = await loadJobParts(context, booking);
  if (input.plan) {
    assertPlanCurrent(previousParts, input.plan);
  }
  const plannedParts = input.plan
    ? assignSlots(booking, previousParts, input.plan.slots)
    : previousParts;
  const [firstPart = booking] = plannedParts;

  const subject = booking.order_id
    ? await openLinkedOrder(context, booking.order_id)
    : await createBookedOrder(context, firstPart, input.vehicle_id ?? booking.vehicle_id);

  await copyHiddenCallerPhone(context, booking, subject.client_id);
  const parts = plannedParts.map((part): BookingRow => ({
    ...part,
    ...subject,
    status: 'arrived',
  }));
  await saveJobEdits(context, [{ previousParts, parts }]);
  return input.plan ? getJobId(booking) : id;
}
