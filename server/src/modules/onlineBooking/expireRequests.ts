import { and, lte } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { IS_REQUESTED_BOOKING } from '../../database/onlineBookingQueries';
import { findRowById } from '../../database/rowsById';
import { bookings, type BookingRow } from '../../database/schema/schedule';
import { processAllItems } from '../../jobs/processAllItems';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { updateBooking } from '../schedule/updateBooking';
import { notifyDeclinedVisitor } from './notifyDeclinedVisitor';
import { notifySchedulers } from './notifySchedulers';
import { findVisitorClient } from './queries';

/**
 * `contact_phone` is unverified and no employee has acted, so a stranger could otherwise have a
 * paid message sent to any phone. An archived client can come from an earlier declined request.
 */
async function notifyExistingClient(
  context: TenantWriteContext,
  booking: BookingRow,
): Promise<void> {
  const client = booking.contact_phone && (await findVisitorClient(context, booking.contact_phone));
  if (client && !client.archived) {
    await notifyDeclinedVisitor(context, booking);
  }
}

/** Cancels each request that is unconfirmed at its start. */
export async function expireRequests(services: Services): Promise<void> {
  const dueRequests = await services.database
    .select({ orgId: bookings.org_id, id: bookings.id })
    .from(bookings)
    .where(and(IS_REQUESTED_BOOKING, lte(bookings.start, services.clock.now().toISOString())));

  await processAllItems(dueRequests, ({ orgId, id }) =>
    runTenantWrite(services, orgId, async (context) => {
      // Another process or an employee can change the booking before the lock is taken.
      const booking = await findRowById(context, bookings, id);
      if (booking?.status !== 'requested' || booking.start > context.now) {
        return;
      }

      await updateBooking(context, id, { status: 'cancelled' });
      await notifyExistingClient(context, booking);
      await notifySchedulers(context, booking, {
        kind: 'booking_changed',
        title: 'Заявка осталась без ответа',
      });
    }),
  );
}
