import { isActiveBooking } from '@domkrat/core/schedule/bookings';
import type { BookingChanges, BookingStatus } from '@domkrat/core/schedule/schemas';
import type { TenantWriteContext } from '../../context';
import type { BookingRow } from '../../database/schema/schedule';
import { ConflictError } from '../../errors';
import { auditBooking, notifyAssignedMechanic, type BookingAction } from './bookingEvents';
import { assertServicesExist, resolveSubject } from './bookingReferences';
import { saveBookingChanges } from './bookingWrites';
import { checkSlot } from './checkSlot';
import { getBooking } from './queries';

const STATUS_ACTIONS: Record<BookingStatus, BookingAction> = {
  requested: 'booking.created',
  booked: 'booking.restored',
  arrived: 'booking.arrived',
  no_show: 'booking.missed',
  cancelled: 'booking.cancelled',
};

/** Moves or edits a booking, or changes its status. A restored booking needs its slot to be free. */
export async function updateBooking(
  context: TenantWriteContext,
  id: string,
  changes: BookingChanges,
): Promise<string> {
  const previousBooking = await getBooking(context, id);
  const booking = { ...previousBooking, ...changes };
  const hasChanged = (...fields: (keyof BookingRow)[]): boolean =>
    fields.some((field) => booking[field] !== previousBooking[field]);

  const isMoved = hasChanged('mechanic_id', 'bay_id', 'start', 'end');
  const isRestored = isActiveBooking(booking) && !isActiveBooking(previousBooking);
  const hasNewSubject = hasChanged('order_id', 'client_id', 'vehicle_id');

  if (previousBooking.status === 'arrived' && (hasNewSubject || booking.status === 'no_show')) {
    throw new ConflictError('booking_already_arrived', `Booking ${id} has status arrived`);
  }
  if (isMoved && !isActiveBooking(booking)) {
    throw new ConflictError('booking_not_active', `Booking ${id} has status ${booking.status}`);
  }
  if (hasNewSubject || (isRestored && booking.order_id)) {
    Object.assign(booking, await resolveSubject(context, booking));
  }
  if (isMoved || isRestored) {
    await checkSlot(context, booking);
  }
  await assertServicesExist(context, changes.service_ids);

  await saveBookingChanges(context, id, booking);

  if (hasChanged('order_id')) {
    await auditBooking(context, 'booking.cancelled', previousBooking);
    await auditBooking(context, 'booking.created', booking);
  } else if (hasChanged('status')) {
    await auditBooking(context, STATUS_ACTIONS[booking.status], booking);
  } else if (isMoved) {
    await auditBooking(context, 'booking.moved', booking, previousBooking);
  }
  if (hasChanged('mechanic_id')) {
    await notifyAssignedMechanic(context, booking);
  }
  return id;
}
