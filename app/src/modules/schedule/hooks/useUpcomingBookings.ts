import { getLocalDate } from '@domkrat/core/common/localTime';
import { listDayBookings } from '@domkrat/core/schedule/bookings';
import { getJobId } from '@domkrat/core/schedule/jobs';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { uniqBy } from 'es-toolkit';
import { useCurrentEmployee } from '../../../sync/useCache';
import { useBookingDescriber } from './useBookingDescriber';
import { useSchedule } from './useSchedule';

/** Returns today's next bookings, including late clients. A mechanic gets only their own. */
export function useUpcomingBookings(now: number): Booking[] {
  const employee = useCurrentEmployee();
  const { bookings, timeZone } = useSchedule();
  const describeBooking = useBookingDescriber();

  function isUpcoming(booking: Booking): boolean {
    const { isAwaitingArrival } = describeBooking(booking);
    return Date.parse(isAwaitingArrival ? booking.end : booking.start) > now;
  }

  const upcomingBookings = listDayBookings(bookings, getLocalDate(now, timeZone), timeZone)
    .filter((booking) => employee.role !== 'mechanic' || booking.mechanic_id === employee.id)
    .filter(isUpcoming);
  return uniqBy(upcomingBookings, getJobId);
}
