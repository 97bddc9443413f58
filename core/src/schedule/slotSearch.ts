import { groupBy, minBy } from 'es-toolkit';
import { addDays, getLocalDate, MINUTE_MS, type LocalDate } from '../common/localTime';
import { compareByStart, listDayBookings, type BookedSlot } from './bookings';
import { parseInterval, subtractIntervals, type Interval } from './intervals';
import { GRID_STEP_MINUTES, type Slot } from './schemas';
import { getWorkingInterval, type Schedule } from './workingHours';

export const SEARCH_DAY_COUNT = 30;

const GRID_STEP_MS = GRID_STEP_MINUTES * MINUTE_MS;
const UNBOUNDED_INTERVAL: Interval = { start: -Infinity, end: Infinity };

export interface SlotQuery {
  durationMinutes: number;
  /** Epoch milliseconds. */
  earliestStart: number;
  mechanicIds: readonly string[];
  /** A slot needs one of these bays to be free. With an empty array it needs no bay. */
  bayIds: readonly string[];
  limit: number;
  /** The default is `SEARCH_DAY_COUNT`. */
  dayCount?: number;
  /** The booking that is being moved, whose current time counts as free. */
  ignoredBookingId?: string;
}

interface BayGap extends Interval {
  bayId: string | null;
}

export function roundUpToGrid(epochMs: number): number {
  return Math.ceil(epochMs / GRID_STEP_MS) * GRID_STEP_MS;
}

function listBayGaps(dayBookings: BookedSlot[], { bayIds, durationMinutes }: SlotQuery): BayGap[] {
  if (bayIds.length === 0) {
    return [{ ...UNBOUNDED_INTERVAL, bayId: null }];
  }

  return bayIds.flatMap((bayId) => {
    const bayBookings = dayBookings.filter((booking) => booking.bay_id === bayId);
    return subtractIntervals(UNBOUNDED_INTERVAL, bayBookings.map(parseInterval))
      .filter((gap) => gap.end - gap.start >= durationMinutes * MINUTE_MS)
      .map((gap) => ({ ...gap, bayId }));
  });
}

function findFirstSlotInGap(
  mechanicId: string,
  mechanicGap: Interval,
  bayGaps: BayGap[],
  durationMs: number,
): Slot | undefined {
  const getStart = (bayGap: BayGap): number =>
    roundUpToGrid(Math.max(mechanicGap.start, bayGap.start));

  const sufficientGaps = bayGaps.filter(
    (bayGap) => getStart(bayGap) + durationMs <= Math.min(mechanicGap.end, bayGap.end),
  );
  const bayGap = minBy(sufficientGaps, getStart);

  return (
    bayGap && {
      mechanic_id: mechanicId,
      bay_id: bayGap.bayId,
      start: new Date(getStart(bayGap)).toISOString(),
      end: new Date(getStart(bayGap) + durationMs).toISOString(),
    }
  );
}

function findDaySlots(schedule: Schedule, date: LocalDate, query: SlotQuery): Slot[] {
  const durationMs = query.durationMinutes * MINUTE_MS;
  const dayBookings = listDayBookings(schedule.bookings, date, schedule.timeZone).filter(
    ({ id }) => id !== query.ignoredBookingId,
  );
  const bookingsByMechanicId = groupBy(dayBookings, (booking) => booking.mechanic_id);
  const bayGaps = listBayGaps(dayBookings, query);

  const slots = query.mechanicIds.flatMap((mechanicId) => {
    const workingInterval = getWorkingInterval(schedule, mechanicId, date);
    if (!workingInterval) {
      return [];
    }

    const start = Math.max(workingInterval.start, query.earliestStart);
    const busyIntervals = (bookingsByMechanicId[mechanicId] ?? []).map(parseInterval);
    return subtractIntervals({ start, end: workingInterval.end }, busyIntervals)
      .filter((gap) => gap.end - gap.start >= durationMs)
      .flatMap((gap) => findFirstSlotInGap(mechanicId, gap, bayGaps, durationMs) ?? []);
  });

  return slots.sort(compareByStart);
}

/** Returns the first grid-aligned slot of each gap in the mechanics' working time, earliest first. */
export function findFreeSlots(schedule: Schedule, query: SlotQuery): Slot[] {
  const { limit, dayCount = SEARCH_DAY_COUNT } = query;
  const firstDate = getLocalDate(query.earliestStart, schedule.timeZone);
  const slots: Slot[] = [];

  for (let dayIndex = 0; dayIndex < dayCount && slots.length < limit; dayIndex++) {
    slots.push(...findDaySlots(schedule, addDays(firstDate, dayIndex), query));
  }
  return slots.slice(0, limit);
}
