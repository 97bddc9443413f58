import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addMilliseconds, MINUTE_MS } from '../common/localTime';
import { getDurationMinutes } from '../schedule/bookings';
import { parseInterval } from '../schedule/intervals';
import { MAX_BOOKING_MINUTES } from '../schedule/schemas';
import type { WorkCalendar } from '../schedule/workingHours';
import { calculateWorkload } from '../schedule/workload';
import { listRangeDates } from './dateRanges';
import { calculateRangeWorkload, listWorkingIntervals } from './rangeWorkload';

const calendar: WorkCalendar = {
  timeZone: 'Europe/Moscow',
  workingHours: [],
  absences: [
    {
      employee_id: 'mechanic',
      start_date: '2027-01-13',
      end_date: '2027-01-13',
      reason: 'vacation',
    },
  ],
};

/** Pairs the sorted offsets, in minutes from 10 January, into bookings that do not overlap. */
function buildBookings(minuteOffsets: number[]) {
  const instants = minuteOffsets
    .map((offset) => addMilliseconds('2027-01-10T00:00:00Z', offset * MINUTE_MS))
    .sort();

  return chunk(instants, 2)
    .map(([start = '', end = start]) => ({
      id: start,
      mechanic_id: 'mechanic',
      bay_id: null,
      status: 'booked' as const,
      start,
      end,
    }))
    .filter((booking) => getDurationMinutes(booking) <= MAX_BOOKING_MINUTES);
}

describe('calculateRangeWorkload', () => {
  it('equals the workload that the schedule shows', () => {
    const minuteOffsets = fc.uniqueArray(fc.nat(7 * 24 * 60), { minLength: 20, maxLength: 60 });
    const dates = listRangeDates({ start_date: '2027-01-11', end_date: '2027-01-15' });
    const workingIntervals = listWorkingIntervals(calendar, 'mechanic', dates);

    fc.assert(
      fc.property(minuteOffsets.map(buildBookings), (bookings) => {
        expect(calculateRangeWorkload(workingIntervals, bookings.map(parseInterval))).toEqual(
          calculateWorkload({ ...calendar, bookings }, 'mechanic', '2027-01-11', '2027-01-15'),
        );
      }),
      { seed: 1 },
    );
  });
});
