import { memoize } from 'es-toolkit';
import { getLocalDate } from '../common/localTime';
import { memoizeByReference } from '../common/memoizeByReference';
import type { WorkOrder } from '../orders/schemas';
import { isActiveBooking } from './bookings';
import type { Booking } from './schemas';
import {
  getWorkingRange,
  isWithinWorkingHours,
  type MechanicCalendar,
  type WorkCalendar,
} from './workingHours';

export interface OrderLookup {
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
  schedule: MechanicCalendar,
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
