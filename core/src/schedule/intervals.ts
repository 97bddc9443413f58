import { getInstant, type LocalDate } from '../common/localTime';
import { DAY_MINUTES, type TimeRange } from './schemas';

/** A half-open interval. Functions that take a time zone or a booking use epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

export const FULL_DAY: TimeRange = { start: 0, end: DAY_MINUTES };

export function parseInterval({ start, end }: { start: string; end: string }): Interval {
  return { start: Date.parse(start), end: Date.parse(end) };
}

export function formatInterval({ start, end }: Interval): { start: string; end: string } {
  return { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}

export function getDateInterval(date: LocalDate, range: TimeRange, timeZone: string): Interval {
  return {
    start: getInstant(date, range.start, timeZone).getTime(),
    end: getInstant(date, range.end, timeZone).getTime(),
  };
}

export function getOverlapLength(first: Interval, second: Interval): number {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}

/** Returns the parts of `bounds` outside `busyIntervals`, which must be sorted by `start`. */
export function subtractIntervals(
  bounds: Interval,
  busyIntervals: readonly Interval[],
): Interval[] {
  const gaps: Interval[] = [];
  let start = bounds.start;

  for (const busyInterval of busyIntervals) {
    const end = Math.min(busyInterval.start, bounds.end);
    if (start < end) {
      gaps.push({ start, end });
    }
    start = Math.max(start, busyInterval.end);
  }

  if (start < bounds.end) {
    gaps.push({ start, end: bounds.end });
  }
  return gaps;
}
