import { getLocalDate, HOUR_MS, MINUTE_MS, type LocalDate } from '../common/localTime';
import { listDayBookings } from './bookings';
import { formatInterval, type Interval } from './intervals';
import type { Slot } from './schemas';
import {
  findFreeSlots,
  GRID_STEP_MS,
  listDayGaps,
  roundUpToGrid,
  type DayGaps,
  type SlotQuery,
} from './slotSearch';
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

function buildSlot({ mechanicGaps, bayGaps }: DayGaps, interval: Interval): Slot | undefined {
  const mechanicGap = findEnclosingGap(mechanicGaps, interval);
  const bayGap = findEnclosingGap(bayGaps, interval);

  return (
    mechanicGap &&
    bayGap && {
      mechanic_id: mechanicGap.mechanicId,
      bay_id: bayGap.bayId,
      ...formatInterval(interval),
    }
  );
}

/** Returns the earliest free slot of each hour of `date`, with the first free one of `mechanicIds`. */
export function listHourlySlots(
  schedule: Schedule,
  date: LocalDate,
  query: Omit<SlotQuery, 'limit'>,
): Slot[] {
  const gaps = listDayGaps(schedule, date, { ...query, limit: 1 });
  const firstStart = Math.min(...gaps.mechanicGaps.map(({ start }) => start));
  const lastEnd = Math.max(...gaps.mechanicGaps.map(({ end }) => end));

  const slots: Slot[] = [];
  let start = roundUpToGrid(firstStart);
  while (start < lastEnd) {
    const slot = buildSlot(gaps, { start, end: start + query.durationMinutes * MINUTE_MS });

    if (slot) {
      slots.push(slot);
      start += HOUR_MS - (start % HOUR_MS);
    } else {
      start += GRID_STEP_MS;
    }
  }
  return slots;
}

/**
 * Returns the earliest free slot of each hour, on the first date that has a free slot. Of the
 * mechanics who are free at one time, the one with the lowest workload on that date is chosen.
 */
export function suggestHourlySlots(schedule: Schedule, query: Omit<SlotQuery, 'limit'>): Slot[] {
  const [firstSlot] = findFreeSlots(schedule, { ...query, limit: 1 });
  if (!firstSlot) {
    return [];
  }

  const date = getLocalDate(firstSlot.start, schedule.timeZone);
  const mechanicIds = sortByWorkload(schedule, query.mechanicIds, date);
  return listHourlySlots(schedule, date, { ...query, mechanicIds });
}

/** Returns a slot that starts at `earliestStart`, with the free mechanic whose workload is lowest. */
export function findExactSlot(
  schedule: Schedule,
  query: Omit<SlotQuery, 'limit'>,
): Slot | undefined {
  const date = getLocalDate(query.earliestStart, schedule.timeZone);
  const mechanicIds = sortByWorkload(schedule, query.mechanicIds, date);
  const gaps = listDayGaps(schedule, date, { ...query, limit: 1, mechanicIds });
  const start = query.earliestStart;

  return buildSlot(gaps, { start, end: start + query.durationMinutes * MINUTE_MS });
}
