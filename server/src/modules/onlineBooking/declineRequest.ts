import { buildVisitValues } from '@domkrat/core/messages/placeholderValues';
import type { WriteContext } from '../../context';
import { ConflictError } from '../../errors';
import { describeBookingMethod } from '../messages/describeBookingMethod';
import { queueMessage } from '../messages/queueMessage';
import { getBooking, loadJobParts } from '../schedule/queries';
import { updateBooking } from '../schedule/updateBooking';
import { findVisitorClient } from './queries';

/**
 * Changes nothing when the booking is cancelled already. It creates no client, because the request
 * can be spam, so only an existing client gets a message.
 */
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

  const client = booking.contact_phone && (await findVisitorClient(context, booking.contact_phone));
  if (client) {
    await queueMessage(context, {
      template: 'booking_declined',
      client_id: client.id,
      cause_id: booking.id,
      values: {
        ...buildVisitValues(booking.start, context.organisation.time_zone),
        booking_method: await describeBookingMethod(context),
      },
    });
  }
  return booking.id;
}
