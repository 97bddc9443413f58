import { describe, expect, it } from 'vitest';
import { getJobId, type JobPart } from './jobs';
import { planContinuation, planExtension } from './planExtension';
import { listArrivalPlans, planReassignment } from './planReassignment';
import type { Slot } from './schemas';
import { spreadJob } from './spreadJob';
import type { BookableSchedule } from './workingHours';

function getEpochMs(time: string) {
  return Date.parse(`2027-01-15T${time}Z`);
}

function buildBooking(
  mechanic_id: string,
  start: string,
  end: string,
  fields: Partial<JobPart> = {},
): JobPart {
  return {
    id: mechanic_id + start,
    booking_group_id: null,
    status: 'booked',
    mechanic_id,
    bay_id: null,
    start: `2027-01-15T${start}:00.000Z`,
    end: `2027-01-15T${end}:00.000Z`,
    ...fields,
  };
}

/** Mechanics A and B work from 09:00 to 19:00 every day. */
function buildSchedule(bookings: JobPart[], absentIds: string[] = []): BookableSchedule<JobPart> {
  return {
    timeZone: 'UTC',
    workingHours: [],
    absences: absentIds.map((employee_id) => ({
      employee_id,
      start_date: '2027-01-15',
      end_date: '2027-03-31',
      reason: 'sick_leave',
    })),
    mechanicIds: ['A', 'B'],
    bayIds: ['lift', 'pit'],
    bookings,
  };
}

function formatSlot({ mechanic_id, bay_id, start, end }: Slot) {
  return `${mechanic_id} ${start.slice(8, 10)} ${start.slice(11, 16)}-${end.slice(11, 16)} ${bay_id ?? ''}`.trim();
}

function formatChanges(changes: { slots: Slot[] }[] | null) {
  return changes?.map(({ slots }) => slots.map(formatSlot).join(', '));
}

describe('spreadJob', () => {
  const query = { durationMinutes: 14 * 60, earliestStart: getEpochMs('09:00'), bayIds: [] };

  it('spreads 14 hours over two working days', () => {
    expect(spreadJob(buildSchedule([]), 'A', query)?.map(formatSlot)).toEqual([
      'A 15 09:00-19:00',
      'A 16 09:00-13:00',
    ]);
  });

  it('skips a gap under 30 minutes', () => {
    const schedule = buildSchedule([buildBooking('A', '09:15', '15:00')]);

    expect(spreadJob(schedule, 'A', query)?.map(formatSlot)).toEqual([
      'A 15 15:00-19:00',
      'A 16 09:00-19:00',
    ]);
  });

  it('takes the bay that stays free longest', () => {
    const schedule = buildSchedule([buildBooking('B', '12:00', '13:00', { bay_id: 'lift' })]);

    expect(
      spreadJob(schedule, 'A', { ...query, bayIds: ['lift', 'pit'] })?.map(formatSlot),
    ).toEqual(['A 15 09:00-19:00 pit', 'A 16 09:00-13:00 pit']);
  });

  it('returns null for a mechanic who is absent throughout the search range', () => {
    expect(spreadJob(buildSchedule([], ['A']), 'A', query)).toBeNull();
  });
});

describe('planExtension', () => {
  const booking = buildBooking('A', '09:00', '10:00', { status: 'arrived', bay_id: 'lift' });
  const extension = { booking, extraMinutes: 30, now: getEpochMs('09:55') };

  function planWith(...others: JobPart[]) {
    return formatChanges(planExtension(buildSchedule([booking, ...others]), extension));
  }

  it('delays the following bookings until a gap absorbs the delay', () => {
    expect(
      planWith(
        buildBooking('A', '10:00', '11:00'),
        buildBooking('A', '11:15', '12:00'),
        buildBooking('A', '13:00', '14:00'),
      ),
    ).toEqual(['A 15 09:00-10:30 lift', 'A 15 10:30-11:30', 'A 15 11:30-12:15']);
  });

  it("moves another mechanic's booking to a free bay at the same time", () => {
    expect(planWith(buildBooking('B', '10:00', '11:00', { bay_id: 'lift' }))?.[1]).toBe(
      'B 15 10:00-11:00 pit',
    );
  });

  it('moves a booking that no longer fits the day to the next one', () => {
    expect(planWith(buildBooking('A', '10:00', '19:00'))?.[1]).toBe('A 16 09:00-18:00');
  });

  it('counts the extra time from now once the booking has ended', () => {
    expect(
      formatChanges(
        planExtension(buildSchedule([booking]), { ...extension, now: getEpochMs('10:20') }),
      ),
    ).toEqual(['A 15 09:00-11:00 lift']);
  });

  it('returns null when a booking that has ended is in the way', () => {
    const schedule = buildSchedule([booking, buildBooking('A', '10:00', '11:00')]);

    expect(planExtension(schedule, { ...extension, now: getEpochMs('12:00') })).toBeNull();
  });

  it('has a continuation that delays nobody', () => {
    const schedule = buildSchedule([booking, buildBooking('A', '10:00', '11:00')]);

    expect(planContinuation(schedule, extension)?.slots.map(formatSlot)).toEqual([
      'A 15 09:00-10:00 lift',
      'A 15 11:00-11:30 lift',
    ]);
  });
});

describe('planReassignment', () => {
  function planAt(time: string, bookings: JobPart[], absentIds = ['A']) {
    const changes = planReassignment(
      buildSchedule(bookings, absentIds),
      bookings,
      getEpochMs(time),
    );
    return formatChanges(
      bookings.flatMap((booking) =>
        changes.filter(({ booking_id }) => booking_id === getJobId(booking)),
      ),
    );
  }

  it('keeps the time of a later client before it places a missed one', () => {
    expect(
      planAt('10:10', [buildBooking('A', '09:00', '10:00'), buildBooking('A', '11:00', '12:00')]),
    ).toEqual(['B 15 12:00-13:00', 'B 15 11:00-12:00']);
  });

  it('leaves the worked time of an arrived car with the absent mechanic', () => {
    expect(planAt('10:10', [buildBooking('A', '09:00', '13:00', { status: 'arrived' })])).toEqual([
      'A 15 09:00-10:00, B 15 10:15-13:15',
    ]);
  });

  it('returns no change when every mechanic is absent', () => {
    expect(planAt('08:00', [buildBooking('A', '09:00', '10:00')], ['A', 'B'])).toEqual([]);
  });
});

describe('listArrivalPlans', () => {
  it("starts now and lists the booking's own mechanic first", () => {
    const booking = buildBooking('B', '17:00', '18:00');

    expect(
      listArrivalPlans(buildSchedule([booking]), booking, getEpochMs('10:05'))
        .flat()
        .map(formatSlot),
    ).toEqual(['B 15 10:00-11:00', 'A 15 10:00-11:00']);
  });
});
