import { and, lte } from 'drizzle-orm';
import { IS_REQUESTED_BOOKING } from '../../database/onlineBookingQueries';
import { findRowById } from '../../database/rowsById';
import { bookings } from '../../database/schema/schedule';
import { processAllItems } from '../../jobs/processAllItems';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { updateBooking } from '../schedule/updateBooking';
import { notifyDeclinedVisitor } from './notifyDeclinedVisitor';
import { notifySchedulers } from './notifySchedulers';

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
      await notifyDeclinedVisitor(context, booking);
      await notifySchedulers(context, booking, {
        kind: 'booking_changed',
        title: 'Заявка осталась без ответа',
      });
    }),
  );
}
