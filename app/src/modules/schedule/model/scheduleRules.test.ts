import type { Booking } from '@domkrat/core/schedule/schemas';
import type { BookableSchedule } from '@domkrat/core/schedule/workingHours';
import { listOverrunBookings, listUnstaffedBookings } from './bookingFlags';
import { convertJobToValues } from './bookingFormValues';
import { buildMechanicColumns } from './dayLayout';
import { applyLabourTime, assignFreeBay, planFormSlots } from './formSlots';
import { buildOverviewLayout } from './overviewLayout';
import { buildWeekRows } from './weekLayout';

const DATE = '2027-01-15';
const NOW = Date.parse('2027-01-15T10:10Z');
const mechanic = { id: 'mechanic', name: 'Сергей Козлов' };

function buildBooking(start: string, end: string, fields: Partial<Booking> = {}): Booking {
  return {
    id: start,
    mechanic_id: 'mechanic',
    bay_id: null,
    start: `${DATE}T${start}:00.000Z`,
    end: `${DATE}T${end}:00.000Z`,
    status: 'booked',
    booking_group_id: null,
    order_id: null,
    client_id: null,
    vehicle_id: null,
    contact_name: '',
    contact_phone: null,
    vehicle_name: '',
    service_ids: [],
    notes: '',
    revision: 1,
    ...fields,
  };
}

function buildSchedule(...bookings: Booking[]): BookableSchedule<Booking> {
  return {
    timeZone: 'UTC',
    workingHours: [],
    absences: [],
    mechanicIds: ['mechanic'],
    bayIds: ['lift', 'pit'],
    bookings,
  };
}

describe('listUnstaffedBookings', () => {
  const absences = [
    { employee_id: 'mechanic', start_date: DATE, end_date: DATE, reason: 'sick_leave' as const },
  ];

  it("keeps a sick mechanic's bookings after their time has passed", () => {
    const schedule = buildSchedule(buildBooking('09:00', '10:00'), buildBooking('10:00', '11:00'));

    expect(
      listUnstaffedBookings({ ...schedule, absences }, new Map(), Date.parse('2027-01-20')),
    ).toHaveLength(2);
  });

  it('omits a booking that is marked as a no-show', () => {
    const schedule = buildSchedule(buildBooking('09:00', '10:00', { status: 'no_show' }));

    expect(listUnstaffedBookings({ ...schedule, absences }, new Map(), NOW)).toEqual([]);
  });

  it('lists a booking that ends after the working day', () => {
    expect(
      listUnstaffedBookings(buildSchedule(buildBooking('18:30', '19:30')), new Map(), NOW),
    ).toHaveLength(1);
  });

  it('lists a booking of an inactive mechanic', () => {
    expect(
      listUnstaffedBookings(
        { ...buildSchedule(buildBooking('12:00', '13:00')), mechanicIds: [] },
        new Map(),
        NOW,
      ),
    ).toHaveLength(1);
  });
});

describe('listOverrunBookings', () => {
  const booking = buildBooking('09:00', '10:00', { order_id: 'order' });

  it.each([
    ['open', 1],
    ['ready', 0],
  ] as const)('lists for an order with status %s %i bookings', (status, expectedCount) => {
    expect(
      listOverrunBookings(buildSchedule(booking), new Map([['order', { status }]]), NOW),
    ).toHaveLength(expectedCount);
  });
});

describe('the booking form', () => {
  const savedValues = convertJobToValues(buildBooking('12:00', '16:00'), [], buildSchedule());
  const newValues = {
    ...savedValues,
    duration_minutes: 60,
    chosen_minutes: 0,
    is_bay_chosen: false,
  };

  it('keeps a saved duration when a shorter service is added', () => {
    expect(applyLabourTime(buildSchedule(), savedValues, 30).duration_minutes).toBe(240);
  });

  it('replaces the default duration with the labour time', () => {
    expect(applyLabourTime(buildSchedule(), newValues, 30).duration_minutes).toBe(30);
  });

  it('moves a time that the user did not choose to a slot that fits the services', () => {
    const schedule = buildSchedule(buildBooking('13:00', '14:00'));

    expect(
      applyLabourTime(schedule, { ...newValues, is_time_chosen: false }, 120).start_minutes,
    ).toBe(14 * 60);
  });

  it('selects a bay that is free at that time', () => {
    const schedule = buildSchedule(
      buildBooking('12:00', '13:00', { mechanic_id: 'other', bay_id: 'lift' }),
    );

    expect(assignFreeBay(schedule, newValues).bay_id).toBe('pit');
  });

  it.each([
    [null, 2],
    [false, 1],
  ])(
    'plans a job past the end of the day with is_spread %s as %i slots',
    (is_spread, expectedCount) => {
      expect(
        planFormSlots(buildSchedule(), { ...newValues, duration_minutes: 480, is_spread }),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('buildWeekRows', () => {
  it('counts a booking across midnight once', () => {
    const schedule = buildSchedule(
      buildBooking('22:00', '23:00', { end: '2027-01-16T02:00:00.000Z' }),
    );

    expect(buildWeekRows(schedule, [mechanic], DATE)).toMatchObject([{ jobCount: 1 }]);
  });
});

describe('buildOverviewLayout', () => {
  const schedule = buildSchedule(buildBooking('10:00', '12:00'));

  it('fits the working day into the track', () => {
    const layout = buildOverviewLayout(
      buildMechanicColumns(schedule, [mechanic], DATE),
      300,
      14 * 60,
    );

    expect(layout).toMatchObject({
      nowLeft: 150,
      rows: [{ blocks: [{ frame: { left: 30, width: 60 } }] }],
    });
  });

  it('offers no free time of a deactivated mechanic', () => {
    const columns = buildMechanicColumns(schedule, [{ ...mechanic, active: false }], DATE);

    expect(buildOverviewLayout(columns, 300, null).rows).toMatchObject([
      { cells: [], column: { dayOffLabel: 'Не работает' } },
    ]);
  });
});
