import type { WriteContext } from '../../context';
import { ConflictError } from '../../errors';
import { getBooking, loadJobParts } from '../schedule/queries';
import { updateBooking } from '../schedule/updateBooking';
import { notifyDeclinedVisitor } from './notifyDeclinedVisitor';

/** Changes nothing when the booking is cancelled already. */
export async function declineRequest(context: WriteContext, id: string): Promise<string> {
  const addressedPart = await getBooking(context, id);
  const [booking = addressedPart] = await loadJobParts(context, addressedPart);
  if (booking.status === 'cancelled') {
    return booking.id;
  }
  if (booking.status !== 'requested') {
    throw new ConflictError(
      'booking_request_confirmed',
      `Booking ${id} has status ${booking.status} instead of requested`,
    );
  }

  await updateBooking(context, booking.id, { status: 'cancelled' });
  await notifyDeclinedVisitor(context, booking);
  return booking.id;
}
