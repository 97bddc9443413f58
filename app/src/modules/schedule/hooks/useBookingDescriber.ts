import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNow } from '../../../common/useNow';
import { describeBooking, type BookingDescription } from '../model/describeBooking';
import { useBookingTables } from './useBookingTables';
import { useSchedule } from './useSchedule';

export function useBookingDescriber(): (booking: Booking) => BookingDescription {
  const tables = useBookingTables();
  const schedule = useSchedule();
  const now = useNow();

  return (booking) => describeBooking(booking, tables, schedule, now);
}
