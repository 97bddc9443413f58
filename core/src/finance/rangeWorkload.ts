import { compact, sumBy } from 'es-toolkit';
import { MINUTE_MS, type LocalDate } from '../common/localTime';
import { getOverlapLength, type Interval } from '../schedule/intervals';
import { getWorkingInterval, type WorkCalendar } from '../schedule/workingHours';
import type { Workload } from '../schedule/workload';

/** Each list must be sorted and hold no intervals that overlap each other. */
function sumOverlapLengths(
  firstList: readonly Interval[],
  secondList: readonly Interval[],
): number {
  let totalLength = 0;
  let firstIndex = 0;
  let secondIndex = 0;

  for (;;) {
    const first = firstList[firstIndex];
    const second = secondList[secondIndex];
    if (!first || !second) {
      return totalLength;
    }

    totalLength += getOverlapLength(first, second);
    if (first.end < second.end) {
      firstIndex += 1;
    } else {
      secondIndex += 1;
    }
  }
}

export function listWorkingIntervals(
  calendar: WorkCalendar,
  mechanicId: string,
  dates: readonly LocalDate[],
): Interval[] {
  return compact(dates.map((date) => getWorkingInterval(calendar, mechanicId, date)));
}

/**
 * Equals `calculateWorkload`, but needs only the sorted intervals of the mechanic's active bookings,
 * so a yearly report does not load the bookings themselves.
 */
export function calculateRangeWorkload(
  workingIntervals: readonly Interval[],
  bookedIntervals: readonly Interval[],
): Workload {
  return {
    bookedMinutes: Math.round(sumOverlapLengths(workingIntervals, bookedIntervals) / MINUTE_MS),
    workingMinutes: sumBy(workingIntervals, ({ start, end }) => end - start) / MINUTE_MS,
  };
}
