import { getLocalDate } from '@domkrat/core/common/localTime';
import { compareByStart, isActiveBooking, listDayBookings } from '@domkrat/core/schedule/bookings';
import { isUnstaffed, type OrderLookup } from '@domkrat/core/schedule/isUnstaffed';
import { getJobId } from '@domkrat/core/schedule/jobs';
import type { Booking } from '@domkrat/core/schedule/schemas';
import type { BookableSchedule } from '@domkrat/core/schedule/workingHours';
import { orderBy, uniqBy } from 'es-toolkit';

/** Returns the first unstaffed part of each job, sorted by `start`. */
export function listUnstaffedBookings(
  schedule: BookableSchedule<Booking>,
  orders: OrderLookup,
  now: number,
): Booking[] {
  const bookings = schedule.bookings.filter((booking) =>
    isUnstaffed(schedule, orders, booking, now),
  );
  return uniqBy(bookings.sort(compareByStart), getJobId);
}

/** Returns today's bookings that have ended while their order is open and has no later booking. */
export function listOverrunBookings(
  { bookings, timeZone }: BookableSchedule<Booking>,
  orders: OrderLookup,
  now: number,
): Booking[] {
  const openBookings = bookings.filter(
    (booking) =>
      booking.order_id !== null &&
      isActiveBooking(booking) &&
      orders.get(booking.order_id)?.status === 'open',
  );
  const lastBookings = uniqBy(orderBy(openBookings, ['end'], ['desc']), ({ order_id }) => order_id);

  return listDayBookings(lastBookings, getLocalDate(now, timeZone), timeZone).filter(
    ({ end }) => Date.parse(end) <= now,
  );
}
