import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, MINUTE_MS } from '../common/localTime';
import { BOOKING_STATUSES, DAY_MINUTES } from './schemas';
import { findFreeSlots, type SlotQuery } from './slotSearch';
import { suggestHourlySlots } from './slotSuggestions';
import { getWorkingRange, type Schedule } from './workingHours';

const FIRST_DATE = '2027-01-11';
const FIRST_MIDNIGHT_MS = Date.parse('2027-01-11T00:00:00+10:00');
const DAY_COUNT = 3;
const MECHANIC_IDS = ['mechanic-1', 'mechanic-2'];
const BAY_IDS = ['bay-1', 'bay-2'];
const PROPERTY_OPTIONS = { seed: 20_270_115, numRuns: 300 };

/** `minutes` count from the first midnight. */
function convertToInstant(minutes: number) {
  return new Date(FIRST_MIDNIGHT_MS + minutes * MINUTE_MS).toISOString();
}

function convertToMinutes(instant: string | number) {
  return (new Date(instant).getTime() - FIRST_MIDNIGHT_MS) / MINUTE_MS;
}

const dateArbitrary = fc.integer({ min: -3, max: 5 }).map((offset) => addDays(FIRST_DATE, offset));
const hoursArbitrary = fc.record({
  start: fc.integer({ min: 0, max: 700 }),
  end: fc.integer({ min: 720, max: DAY_MINUTES }),
});

const patternArbitrary = fc.oneof(
  fc.record({
    kind: fc.constant('weekly'),
    days: fc.array(fc.option(hoursArbitrary), { minLength: 7, maxLength: 7 }),
  }),
  fc.record({
    kind: fc.constant('rotation'),
    start_date: dateArbitrary,
    work_day_count: fc.integer({ min: 1, max: 3 }),
    rest_day_count: fc.integer({ min: 1, max: 3 }),
    hours: hoursArbitrary,
  }),
);

const bookingArbitrary = fc
  .record({
    id: fc.uuid(),
    mechanic_id: fc.constantFrom(...MECHANIC_IDS),
    bay_id: fc.option(fc.constantFrom(...BAY_IDS)),
    status: fc.constantFrom(...BOOKING_STATUSES),
    start: fc.integer({ min: -300, max: DAY_COUNT * DAY_MINUTES }),
    duration: fc.integer({ min: 5, max: 400 }),
  })
  .map(({ start, duration, ...fields }) => ({
    ...fields,
    start: convertToInstant(start),
    end: convertToInstant(start + duration),
  }));

const absenceArbitrary = fc
  .tuple(fc.constantFrom(...MECHANIC_IDS), dateArbitrary)
  .map(([employee_id, date]) => ({
    employee_id,
    start_date: date,
    end_date: date,
    reason: 'day_off' as const,
  }));

const scheduleArbitrary: fc.Arbitrary<Schedule> = fc.record({
  timeZone: fc.constant('Asia/Vladivostok'),
  workingHours: fc.tuple(
    ...MECHANIC_IDS.map((id) => patternArbitrary.map((pattern) => ({ id, pattern }))),
  ),
  absences: fc.array(absenceArbitrary, { maxLength: 2 }),
  bookings: fc.array(bookingArbitrary, { maxLength: 60, size: 'max' }),
});

const queryArbitrary: fc.Arbitrary<SlotQuery> = fc.record({
  durationMinutes: fc.integer({ min: 15, max: 300 }),
  earliestStart: fc.nat(DAY_MINUTES - 1).map((minutes) => Date.parse(convertToInstant(minutes))),
  mechanicIds: fc.subarray(MECHANIC_IDS, { minLength: 1 }),
  bayIds: fc.subarray(BAY_IDS),
  limit: fc.constant(10),
  dayCount: fc.constant(DAY_COUNT),
});

/** The reference implementation: compares one candidate with every booking. */
function isFree(
  schedule: Schedule,
  query: SlotQuery,
  mechanicId: string,
  bayId: string | null,
  start: number,
) {
  const end = start + query.durationMinutes;
  const dayIndex = Math.floor(start / DAY_MINUTES);
  const midnight = dayIndex * DAY_MINUTES;
  const hours = getWorkingRange(schedule, mechanicId, addDays(FIRST_DATE, dayIndex));

  return (
    hours !== null &&
    start >= Math.max(midnight + hours.start, convertToMinutes(query.earliestStart)) &&
    end <= midnight + hours.end &&
    schedule.bookings
      .filter(({ status }) => status !== 'cancelled' && status !== 'no_show')
      .filter(
        ({ mechanic_id, bay_id }) => mechanic_id === mechanicId || (bayId && bay_id === bayId),
      )
      .every(
        (booking) =>
          convertToMinutes(booking.end) <= start || convertToMinutes(booking.start) >= end,
      )
  );
}

function findFirstStartByBruteForce(schedule: Schedule, query: SlotQuery) {
  const bayIds = query.bayIds.length > 0 ? query.bayIds : [null];

  for (let start = 0; start < DAY_COUNT * DAY_MINUTES; start += 15) {
    if (
      query.mechanicIds.some((id) =>
        bayIds.some((bayId) => isFree(schedule, query, id, bayId, start)),
      )
    ) {
      return convertToInstant(start);
    }
  }
  return undefined;
}

describe.each([
  ['findFreeSlots', findFreeSlots],
  ['suggestHourlySlots', suggestHourlySlots],
])('%s', (_name, searchSlots) => {
  it('never returns a slot that overlaps a booking or non-working time', () => {
    const property = fc.property(scheduleArbitrary, queryArbitrary, (schedule, query) =>
      searchSlots(schedule, query).every((slot) =>
        isFree(schedule, query, slot.mechanic_id, slot.bay_id, convertToMinutes(slot.start)),
      ),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns the earliest slot first', () => {
    const property = fc.property(scheduleArbitrary, queryArbitrary, (schedule, query) => {
      expect(searchSlots(schedule, query)[0]?.start).toBe(
        findFirstStartByBruteForce(schedule, query),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('treats the time of ignoredBookingId as free', () => {
    const slot = {
      mechanic_id: 'mechanic-1',
      bay_id: null,
      start: '2027-01-10T23:00:00.000Z',
      end: '2027-01-11T00:00:00.000Z',
    };
    const schedule: Schedule = {
      timeZone: 'Asia/Vladivostok',
      workingHours: [],
      absences: [],
      bookings: [{ ...slot, id: 'booking-1', status: 'booked' }],
    };

    const slots = searchSlots(schedule, {
      durationMinutes: 60,
      earliestStart: FIRST_MIDNIGHT_MS,
      mechanicIds: ['mechanic-1'],
      bayIds: [],
      limit: 1,
      ignoredBookingId: 'booking-1',
    });

    expect(slots[0]).toEqual(slot);
  });
});
