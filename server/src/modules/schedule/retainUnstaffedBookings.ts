import { addMilliseconds, DAY_MS, getLocalDate } from '@domkrat/core/common/localTime';
import { isUnstaffed } from '@domkrat/core/schedule/isUnstaffed';
import { CACHE_RETENTION_DAYS } from '@domkrat/core/sync/schemas';
import { and, between, eq, not } from 'drizzle-orm';
import { compact, groupBy } from 'es-toolkit';
import { getToday, type TenantContext } from '../../context';
import { loadTenantContext } from '../../database/organisationQueries';
import { listRowsByIds } from '../../database/rowsById';
import { workOrders } from '../../database/schema/orders';
import { bookings, type BookingRow } from '../../database/schema/schedule';
import { processAllItems } from '../../jobs/processAllItems';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { saveBookingChanges } from './bookingWrites';
import { loadMechanicCalendar } from './freeSlots';

/** A booking is checked on each of its last days in the cache, so downtime skips none. */
const CHECKED_DAY_COUNT = 7;

async function filterUnstaffedBookings(
  context: TenantContext,
  candidates: BookingRow[],
  minStart: string,
): Promise<BookingRow[]> {
  const startDate = getLocalDate(minStart, context.organisation.time_zone);
  const calendar = await loadMechanicCalendar(context, startDate, getToday(context));
  const orders = await listRowsByIds(
    context,
    workOrders,
    compact(candidates.map((booking) => booking.order_id)),
  );

  const ordersById = new Map(orders.map((order) => [order.id, order]));
  return candidates.filter((booking) =>
    isUnstaffed(calendar, ordersById, booking, Date.parse(context.now)),
  );
}

/** Keeps an unstaffed booking on the phones, which flag it until someone deals with it. */
export async function retainUnstaffedBookings(services: Services): Promise<void> {
  const minStart = addMilliseconds(services.clock.now(), -CACHE_RETENTION_DAYS * DAY_MS);
  const maxStart = addMilliseconds(minStart, CHECKED_DAY_COUNT * DAY_MS);
  const expiringBookings = await services.database
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.status, 'booked'),
        not(bookings.is_retained),
        between(bookings.start, minStart, maxStart),
      ),
    );
  const bookingsByOrgId = groupBy(expiringBookings, (booking) => booking.org_id);

  await processAllItems(Object.entries(bookingsByOrgId), async ([orgId, candidates]) => {
    const context = await loadTenantContext(services, orgId);

    for (const { id } of await filterUnstaffedBookings(context, candidates, minStart)) {
      await runTenantWrite(services, orgId, (writeContext) =>
        saveBookingChanges(writeContext, id, { is_retained: true }),
      );
    }
  });
}
