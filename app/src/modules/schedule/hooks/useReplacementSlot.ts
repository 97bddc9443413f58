import { getDurationMinutes } from '@domkrat/core/schedule/bookings';
import type { Booking, Slot } from '@domkrat/core/schedule/schemas';
import { findFreeSlots } from '@domkrat/core/schedule/slotSearch';
import { union } from 'es-toolkit';
import { useNow } from '../../../common/useNow';
import { useSchedule } from './useSchedule';

/** Returns the nearest free slot from the start of `booking`, preferring its own bay. */
export function useReplacementSlot(booking: Booking): Slot | undefined {
  const schedule = useSchedule();
  const now = useNow();

  const [freeSlot] = findFreeSlots(schedule, {
    durationMinutes: getDurationMinutes(booking),
    earliestStart: Math.max(now, Date.parse(booking.start)),
    mechanicIds: schedule.mechanicIds,
    bayIds: booking.bay_id
      ? union(
          [booking.bay_id],
          schedule.bays.map(({ id }) => id),
        )
      : [],
    limit: 1,
    ignoredBookingId: booking.id,
  });
  return freeSlot;
}
