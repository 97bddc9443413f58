import { getLocalDate, HOUR_MS, MINUTE_MS, type LocalDate } from '../common/localTime';
import { listDayBookings } from './bookings';
import type { Interval } from './intervals';
import type { Slot } from './schemas';
import { findFreeSlots, GRID_STEP_MS, listDayGaps, type SlotQuery } from './slotSearch';
import type { Schedule } from './workingHours';
import { calculateWorkload, getWorkloadPercent } from './workload';

function sortByWorkload(
  schedule: Schedule,
  mechanicIds: readonly string[],
  date: LocalDate,
): string[] {
  const bookings = listDayBookings(schedule.bookings, date, schedule.timeZone);

  return mechanicIds
    .map((id) => ({
      id,
      percent: getWorkloadPercent(calculateWorkload({ ...schedule, bookings }, id, date, date)),
    }))
    .sort((first, second) => first.percent - second.percent)
    .map(({ id }) => id);
}

function findEnclosingGap<Gap extends Interval>(
  gaps: Gap[],
  { start, end }: Interval,
): Gap | undefined {
  return gaps.find((gap) => gap.start <= start && end <= gap.end);
}

/**
 * Returns the earliest free slot of each hour, on the first date that has a free slot. Of the
 * mechanics who are free at one time, the one with the lowest workload on that date is chosen.
 */
export function suggestHourlySlots(schedule: Schedule, query: Omit<SlotQuery, 'limit'>): Slot[] {
  const firstSlotQuery = { ...query, limit: 1 };
  const [firstSlot] = findFreeSlots(schedule, firstSlotQuery);
  if (!firstSlot) {
    return [];
  }

  const date = getLocalDate(firstSlot.start, schedule.timeZone);
  const mechanicIds = sortByWorkload(schedule, query.mechanicIds, date);
  const { mechanicGaps, bayGaps } = listDayGaps(schedule, date, { ...firstSlotQuery, mechanicIds });
  const lastEnd = Math.max(...mechanicGaps.map(({ end }) => end));

  const slots: Slot[] = [];
  let start = Date.parse(firstSlot.start);
  while (start < lastEnd) {
    const end = start + query.durationMinutes * MINUTE_MS;
    const mechanicGap = findEnclosingGap(mechanicGaps, { start, end });
    const bayGap = findEnclosingGap(bayGaps, { start, end });

    if (mechanicGap && bayGap) {
      slots.push({
        mechanic_id: mechanicGap.mechanicId,
        bay_id: bayGap.bayId,
        start: new Date(start).toISOString(),
        end: new Date(end).toISOString(),
      });
      start += HOUR_MS - (start % HOUR_MS);
    } else {
      start += GRID_STEP_MS;
    }
  }
  return slots;
}
