import { getLocalMinutes, type LocalDate } from '@domkrat/core/common/localTime';
import { listDayBookings } from '@domkrat/core/schedule/bookings';
import {
  FULL_DAY,
  getDateInterval,
  parseInterval,
  subtractIntervals,
} from '@domkrat/core/schedule/intervals';
import {
  GRID_STEP_MINUTES,
  type Booking,
  type Slot,
  type TimeRange,
} from '@domkrat/core/schedule/schemas';
import {
  DEFAULT_HOURS,
  findAbsence,
  getWorkingRange,
  type Schedule,
} from '@domkrat/core/schedule/workingHours';
import { calculateDayWorkload, getWorkloadPercent } from '@domkrat/core/schedule/workload';
import { clamp, compact, partition } from 'es-toolkit';
import { formatShortName } from '../../../common/formatShortName';
import { getAbsenceReasonLabel } from './scheduleLabels';

const FREE_CELL_MINUTES = 30;
const EDGE_MARGIN_MINUTES = 15;

/** A mechanic or a bay. */
export interface Resource {
  id: string;
  name: string;
  /** False for an employee who can no longer be booked. */
  active?: boolean;
}

export interface DayBlock extends TimeRange {
  booking: Booking;
  /** True when the booking continues on an adjacent day. */
  isClipped: boolean;
}

export interface DayColumn {
  key: string;
  title: string;
  /** The fields that a booking takes when it is created in this column or moved to it. */
  assignment: Partial<Pick<Slot, 'mechanic_id' | 'bay_id'>>;
  workingRange: TimeRange | null;
  /** Shown when `workingRange` is null. */
  dayOffLabel: string;
  workloadPercent: number;
  blocks: DayBlock[];
}

/** A former employee is listed only for their remaining bookings, and has no working time. */
export function getMechanicDay(
  schedule: Schedule,
  { id, active = true }: Resource,
  date: LocalDate,
): Pick<DayColumn, 'workingRange' | 'dayOffLabel'> {
  if (!active) {
    return { workingRange: null, dayOffLabel: 'Не работает' };
  }

  const absence = findAbsence(schedule, id, date);
  return {
    workingRange: getWorkingRange(schedule, id, date),
    dayOffLabel: absence ? getAbsenceReasonLabel(absence.reason) : 'Выходной',
  };
}

function getEnclosingRange(ranges: TimeRange[]): TimeRange | null {
  if (ranges.length === 0) {
    return null;
  }

  return {
    start: Math.min(...ranges.map(({ start }) => start)),
    end: Math.max(...ranges.map(({ end }) => end)),
  };
}

function buildColumnContent(
  bookings: Booking[],
  workingRange: TimeRange | null,
  date: LocalDate,
  timeZone: string,
): Pick<DayColumn, 'workingRange' | 'workloadPercent' | 'blocks'> {
  const day = getDateInterval(date, FULL_DAY, timeZone);
  const workingInterval = workingRange && getDateInterval(date, workingRange, timeZone);

  const blocks = bookings.map((booking) => {
    const { start, end } = parseInterval(booking);
    return {
      booking,
      start: start < day.start ? FULL_DAY.start : getLocalMinutes(start, timeZone),
      end: end >= day.end ? FULL_DAY.end : getLocalMinutes(end, timeZone),
      isClipped: start < day.start || end > day.end,
    };
  });

  const workloadPercent = getWorkloadPercent(calculateDayWorkload(workingInterval, bookings));
  return { workingRange, workloadPercent, blocks };
}

/** Mechanics with neither working hours nor bookings on `date` come last. */
export function buildMechanicColumns(
  schedule: Schedule<Booking>,
  mechanics: readonly Resource[],
  date: LocalDate,
): DayColumn[] {
  const dayBookings = listDayBookings(schedule.bookings, date, schedule.timeZone);
  const names = mechanics.map(({ name }) => name);

  const columns = mechanics.map((mechanic) => {
    const { workingRange, dayOffLabel } = getMechanicDay(schedule, mechanic, date);
    const bookings = dayBookings.filter((booking) => booking.mechanic_id === mechanic.id);

    return {
      key: mechanic.id,
      title: formatShortName(mechanic.name, names),
      assignment: { mechanic_id: mechanic.id },
      dayOffLabel,
      ...buildColumnContent(bookings, workingRange, date, schedule.timeZone),
    };
  });

  return partition(columns, (column) => !!column.workingRange || column.blocks.length > 0).flat();
}

/** Splits `bookings`, which are sorted by `start`, into the fewest groups without overlaps. */
function partitionOverlapping(bookings: Booking[]): Booking[][] {
  const groups: Booking[][] = [];

  for (const booking of bookings) {
    const freeGroup = groups.find((group) => group.every(({ end }) => end <= booking.start));
    if (freeGroup) {
      freeGroup.push(booking);
    } else {
      groups.push([booking]);
    }
  }
  return groups;
}

/** A bay is open while any mechanic works. Bookings without a bay fill additional columns. */
export function buildBayColumns(
  schedule: Schedule<Booking>,
  mechanics: readonly Resource[],
  bays: readonly Resource[],
  date: LocalDate,
): DayColumn[] {
  const dayBookings = listDayBookings(schedule.bookings, date, schedule.timeZone);
  const workingRange = getEnclosingRange(
    compact(mechanics.map(({ id }) => getWorkingRange(schedule, id, date))),
  );

  const buildColumn = (key: string, bay: Resource | null, bookings: Booking[]): DayColumn => ({
    key,
    title: bay?.name ?? 'Без поста',
    assignment: { bay_id: bay?.id ?? null },
    dayOffLabel: 'Выходной',
    ...buildColumnContent(bookings, workingRange, date, schedule.timeZone),
  });

  const bayColumns = bays.map((bay) =>
    buildColumn(
      bay.id,
      bay,
      dayBookings.filter(({ bay_id }) => bay_id === bay.id),
    ),
  );
  const unassignedColumns = partitionOverlapping(
    dayBookings.filter(({ bay_id }) => !bays.some(({ id }) => id === bay_id)),
  ).map((bookings, index) => buildColumn(`unassigned-${index}`, null, bookings));

  return [...bayColumns, ...unassignedColumns];
}

/** Returns the range that encloses all working hours and bookings. */
export function getUsedRange(columns: DayColumn[]): TimeRange {
  const ranges = compact(columns.flatMap(({ workingRange, blocks }) => [workingRange, ...blocks]));
  return getEnclosingRange(ranges) ?? DEFAULT_HOURS;
}

/**
 * Returns the time at the top of a newly opened day: the start of the working day, or for today the
 * time that shows `nowMinutes` together with as much of the working day as fits.
 */
export function getFirstVisibleMinutes(
  columns: DayColumn[],
  nowMinutes: number | null,
  visibleMinutes: number,
): number {
  const { start, end } = getUsedRange(columns);
  const minMinutes = start - EDGE_MARGIN_MINUTES;
  if (nowMinutes === null) {
    return Math.max(0, minMinutes);
  }

  const maxMinutes = Math.max(minMinutes, end + EDGE_MARGIN_MINUTES - visibleMinutes);
  const workingDayMinutes = clamp(nowMinutes - visibleMinutes / 3, minMinutes, maxMinutes);
  return Math.max(
    0,
    clamp(workingDayMinutes, nowMinutes - visibleMinutes * 0.8, nowMinutes - EDGE_MARGIN_MINUTES),
  );
}

/** Splits the free working time of a column at each multiple of `cellMinutes`. */
export function splitFreeTime(
  { workingRange, blocks }: DayColumn,
  cellMinutes: number,
): TimeRange[] {
  const cells: TimeRange[] = [];

  for (const gap of workingRange ? subtractIntervals(workingRange, blocks) : []) {
    let start = Math.ceil(gap.start / GRID_STEP_MINUTES) * GRID_STEP_MINUTES;
    while (start < gap.end) {
      const end = Math.min(gap.end, start - (start % cellMinutes) + cellMinutes);
      cells.push({ start, end });
      start = end;
    }
  }
  return cells;
}

export function listFreeCells(column: DayColumn): TimeRange[] {
  return splitFreeTime(column, FREE_CELL_MINUTES);
}
