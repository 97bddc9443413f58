import { addDays, getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import { listDayBookings } from '@domkrat/core/schedule/bookings';
import { getJobId } from '@domkrat/core/schedule/jobs';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { uniqBy } from 'es-toolkit';
import { useCurrentEmployee } from '../../../sync/useCache';
import { useBookingDescriber } from './useBookingDescriber';
import { useSchedule } from './useSchedule';

interface UpcomingBookings {
  bookings: Booking[];
  /** True when today has no booking left, so `bookings` are tomorrow's. */
  isTomorrow: boolean;
}

/** Returns the next bookings, including late clients. A mechanic gets only their own. */
export function useUpcomingBookings(now: number): UpcomingBookings {
  const employee = useCurrentEmployee();
  const { bookings, timeZone } = useSchedule();
  const describeBooking = useBookingDescriber();

  function isUpcoming(booking: Booking): boolean {
    const { isAwaitingArrival } = describeBooking(booking);
    return Date.parse(isAwaitingArrival ? booking.end : booking.start) > now;
  }

  function listUpcomingBookings(date: LocalDate): Booking[] {
    const dayBookings = listDayBookings(bookings, date, timeZone)
      .filter((booking) => employee.role !== 'mechanic' || booking.mechanic_id === employee.id)
      .filter(isUpcoming);
    return uniqBy(dayBookings, getJobId);
  }

  const today = getLocalDate(now, timeZone);
  const todayBookings = listUpcomingBookings(today);
  if (todayBookings.length > 0) {
    return { bookings: todayBookings, isTomorrow: false };
  }

  const tomorrowBookings = listUpcomingBookings(addDays(today, 1));
  return { bookings: tomorrowBookings, isTomorrow: tomorrowBookings.length > 0 };
}
