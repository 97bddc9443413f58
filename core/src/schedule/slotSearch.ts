import { groupBy, minBy } from 'es-toolkit';
import { addDays, getLocalDate, MINUTE_MS, type LocalDate } from '../common/localTime';
import { compareByStart, listDayBookings, type BookedSlot } from './bookings';
import { parseInterval, subtractIntervals, type Interval } from './intervals';
import { GRID_STEP_MINUTES, type Slot } from './schemas';
import { getWorkingInterval, type Schedule, type WorkCalendar } from './workingHours';

export const SEARCH_DAY_COUNT = 30;

export const GRID_STEP_MS = GRID_STEP_MINUTES * MINUTE_MS;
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

interface MechanicGap extends Interval {
  mechanicId: string;
}

export interface BayGap extends Interval {
  bayId: string | null;
}

export interface DayGaps {
  mechanicGaps: MechanicGap[];
  bayGaps: BayGap[];
}

export function roundUpToGrid(epochMs: number): number {
  return Math.ceil(epochMs / GRID_STEP_MS) * GRID_STEP_MS;
}

export function roundDownToGrid(epochMs: number): number {
  return Math.floor(epochMs / GRID_STEP_MS) * GRID_STEP_MS;
}

function listSufficientGaps(
  bounds: Interval,
  bookings: BookedSlot[],
  query: SlotQuery,
): Interval[] {
  return subtractIntervals(bounds, bookings.map(parseInterval)).filter(
    (gap) => gap.end - gap.start >= query.durationMinutes * MINUTE_MS,
  );
}

function listMechanicGaps(
  calendar: WorkCalendar,
  date: LocalDate,
  dayBookings: BookedSlot[],
  query: SlotQuery,
): MechanicGap[] {
  const bookingsByMechanicId = groupBy(dayBookings, (booking) => booking.mechanic_id);

  return query.mechanicIds.flatMap((mechanicId) => {
    const workingInterval = getWorkingInterval(calendar, mechanicId, date);
    if (!workingInterval) {
      return [];
    }

    const bounds = {
      start: Math.max(workingInterval.start, query.earliestStart),
      end: workingInterval.end,
    };
    const gaps = listSufficientGaps(bounds, bookingsByMechanicId[mechanicId] ?? [], query);
    return gaps.map(({ start, end }) => ({ start, end, mechanicId }));
  });
}

function listBayGaps(dayBookings: BookedSlot[], query: SlotQuery): BayGap[] {
  if (query.bayIds.length === 0) {
    return [{ ...UNBOUNDED_INTERVAL, bayId: null }];
  }

  const bookingsByBayId = groupBy(dayBookings, (booking) => booking.bay_id ?? '');
  return query.bayIds.flatMap((bayId) => {
    const gaps = listSufficientGaps(UNBOUNDED_INTERVAL, bookingsByBayId[bayId] ?? [], query);
    return gaps.map(({ start, end }) => ({ start, end, bayId }));
  });
}

function findFirstSlotInGap(
  mechanicGap: MechanicGap,
  bayGaps: BayGap[],
  query: SlotQuery,
): Slot | undefined {
  const durationMs = query.durationMinutes * MINUTE_MS;
  const getStart = (bayGap: BayGap): number =>
    roundUpToGrid(Math.max(mechanicGap.start, bayGap.start));

  const sufficientGaps = bayGaps.filter(
    (bayGap) => getStart(bayGap) + durationMs <= Math.min(mechanicGap.end, bayGap.end),
  );
  const bayGap = minBy(sufficientGaps, getStart);

  return (
    bayGap && {
      mechanic_id: mechanicGap.mechanicId,
      bay_id: bayGap.bayId,
      start: new Date(getStart(bayGap)).toISOString(),
      end: new Date(getStart(bayGap) + durationMs).toISOString(),
    }
  );
}

/** Returns the free intervals of `date` that fit the duration, in the order of the query's ids. */
export function listDayGaps(schedule: Schedule, date: LocalDate, query: SlotQuery): DayGaps {
  const dayBookings = listDayBookings(schedule.bookings, date, schedule.timeZone).filter(
    ({ id }) => id !== query.ignoredBookingId,
  );
  const mechanicGaps = listMechanicGaps(schedule, date, dayBookings, query);

  return { mechanicGaps, bayGaps: mechanicGaps.length > 0 ? listBayGaps(dayBookings, query) : [] };
}

function findDaySlots(schedule: Schedule, date: LocalDate, query: SlotQuery): Slot[] {
  const { mechanicGaps, bayGaps } = listDayGaps(schedule, date, query);

  return mechanicGaps
    .flatMap((gap) => findFirstSlotInGap(gap, bayGaps, query) ?? [])
    .sort(compareByStart);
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
