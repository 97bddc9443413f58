import { getLocalDate } from '@domkrat/core/common/localTime';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { compareByStart, isActiveBooking, listDayBookings } from '@domkrat/core/schedule/bookings';
import { getJobId } from '@domkrat/core/schedule/jobs';
import type { Booking } from '@domkrat/core/schedule/schemas';
import {
  getWorkingRange,
  isWithinWorkingHours,
  type BookableSchedule,
  type WorkCalendar,
} from '@domkrat/core/schedule/workingHours';
import { memoize, orderBy, uniqBy } from 'es-toolkit';

interface OrderLookup {
  get(id: string): Pick<WorkOrder, 'status'> | undefined;
}

// Checking every future booking after each change would take half of the overview's 16 ms target.
const getHoursCheck = memoizeByReference((workingHours: WorkCalendar['workingHours']) =>
  memoizeByReference((absences: WorkCalendar['absences']) =>
    memoize((timeZone: string) =>
      memoizeByReference((booking: Booking) =>
        isWithinWorkingHours({ workingHours, absences, timeZone }, booking),
      ),
    ),
  ),
);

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

  const isWithinHours = getHoursCheck(schedule.workingHours)(schedule.absences)(schedule.timeZone);

  // Work that has begun may run into overtime.
  return orderStatus === 'open' && Date.parse(start) <= now
    ? getWorkingRange(schedule, mechanic_id, getLocalDate(start, schedule.timeZone)) === null
    : !isWithinHours(booking);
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
