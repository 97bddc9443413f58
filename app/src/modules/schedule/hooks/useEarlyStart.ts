import { formatTime } from '@domkrat/core/common/dateFormat';
import { getLocalDate, MINUTE_MS } from '@domkrat/core/common/localTime';
import { buildJobChange, listJobParts } from '@domkrat/core/schedule/jobs';
import { listArrivalPlans } from '@domkrat/core/schedule/planReassignment';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNow } from '../../../common/useNow';
import { useBookingDescriber } from './useBookingDescriber';
import { useReschedule } from './useReschedule';
import { useSchedule } from './useSchedule';

const MIN_GAIN_MS = 30 * MINUTE_MS;

interface EarlyStartAction {
  label: string;
  onPress: () => Promise<unknown>;
}

/** Returns a function that finds an earlier start today with the job's own mechanic. */
export function useEarlyStart(booking: Booking): () => EarlyStartAction | undefined {
  const schedule = useSchedule();
  const now = useNow();
  const describeBooking = useBookingDescriber();
  const { applyChanges } = useReschedule({ requiresWorkingHours: true });
  const { bookings, timeZone } = schedule;

  return () => {
    const [firstPart = booking] = listJobParts(bookings, booking);
    const mechanicIds = schedule.mechanicIds.filter((id) => id === firstPart.mechanic_id);
    const [slots = []] = listArrivalPlans({ ...schedule, mechanicIds }, firstPart, now);
    const start = slots[0]?.start;
    if (
      !start ||
      Date.parse(firstPart.start) - Date.parse(start) < MIN_GAIN_MS ||
      getLocalDate(start, timeZone) !== getLocalDate(now, timeZone)
    ) {
      return undefined;
    }

    return {
      label: Date.parse(start) <= now ? 'Начать сейчас' : `Начать в ${formatTime(start, timeZone)}`,
      onPress: () =>
        applyChanges(
          [buildJobChange(bookings, booking, slots)],
          `${describeBooking(booking).clientName}: запись перенесена`,
        ),
    };
  };
}
