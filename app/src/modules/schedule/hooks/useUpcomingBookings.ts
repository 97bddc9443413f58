import { getLocalDate } from '@domkrat/core/common/localTime';
import { listDayBookings } from '@domkrat/core/schedule/bookings';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useCurrentEmployee } from '../../../sync/useCache';
import { describeBooking } from '../model/describeBooking';
import { useBookingTables } from './useBookingTables';
import { useSchedule } from './useSchedule';

/** Returns today's next bookings, including late clients. A mechanic gets only their own. */
export function useUpcomingBookings(now: number): Booking[] {
  const employee = useCurrentEmployee();
  const { bookings, timeZone } = useSchedule();
  const tables = useBookingTables();

  function isUpcoming(booking: Booking): boolean {
    const { isAwaitingArrival } = describeBooking(booking, tables);
    return Date.parse(isAwaitingArrival ? booking.end : booking.start) > now;
  }

  return listDayBookings(bookings, getLocalDate(now, timeZone), timeZone)
    .filter((booking) => employee.role !== 'mechanic' || booking.mechanic_id === employee.id)
    .filter(isUpcoming);
}
