import { getLocalDate } from '@domkrat/core/common/localTime';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { compareByStart, isActiveBooking, listDayBookings } from '@domkrat/core/schedule/bookings';
import { getJobId } from '@domkrat/core/schedule/jobs';
import type { Booking } from '@domkrat/core/schedule/schemas';
import {
  getWorkingRange,
  isWithinWorkingHours,
  type BookableSchedule,
} from '@domkrat/core/schedule/workingHours';
import { uniqBy } from 'es-toolkit';

interface OrderLookup {
  get(id: string): Pick<WorkOrder, 'status'> | undefined;
}

/** True when the booking still needs a mechanic, and its own is inactive or not working then. */
export function isUnstaffed(
  schedule: BookableSchedule,
  orders: OrderLookup,
  booking: Booking,
  now: number,
): boolean {
  const { status, order_id, mechanic_id, start, end } = booking;
  if (status !== 'booked' && (!isActiveBooking(booking) || Date.parse(end) <= now)) {
    return false;
  }

  const orderStatus = order_id === null ? null : orders.get(order_id)?.status;
  if (orderStatus !== null && orderStatus !== 'draft' && orderStatus !== 'open') {
    return false;
  }
  if (!schedule.mechanicIds.includes(mechanic_id)) {
    return true;
  }

  // Work that has begun may run into overtime.
  return orderStatus === 'open' && Date.parse(start) <= now
    ? getWorkingRange(schedule, mechanic_id, getLocalDate(start, schedule.timeZone)) === null
    : !isWithinWorkingHours(schedule, booking);
}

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
  const isLastOfOrder = ({ order_id, end }: Booking): boolean =>
    !bookings.some(
      (other) => other.order_id === order_id && other.end > end && isActiveBooking(other),
    );

  return listDayBookings(bookings, getLocalDate(now, timeZone), timeZone)
    .filter(
      ({ order_id, end }) =>
        Date.parse(end) <= now && orders.get(order_id ?? '')?.status === 'open',
    )
    .filter(isLastOfOrder);
}
