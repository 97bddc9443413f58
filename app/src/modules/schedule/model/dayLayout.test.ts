import type { Booking } from '@domkrat/core/schedule/schemas';
import {
  buildBayColumns,
  buildMechanicColumns,
  getFirstVisibleMinutes,
  listFreeCells,
} from './dayLayout';

const DATE = '2027-01-15';
const mechanics = [{ id: 'mechanic', name: 'Сергей Козлов' }];

/** From 10:00 to 18:15 in Moscow. */
const booking: Booking = {
  id: 'booking',
  mechanic_id: 'mechanic',
  bay_id: null,
  start: '2027-01-15T07:00:00.000Z',
  end: '2027-01-15T15:15:00.000Z',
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
};

function buildSchedule(...bookings: Booking[]) {
  return { timeZone: 'Europe/Moscow', workingHours: [], absences: [], bookings };
}

describe('buildMechanicColumns', () => {
  it("positions a booking in the organisation's zone", () => {
    expect(buildMechanicColumns(buildSchedule(booking), mechanics, DATE)).toMatchObject([
      { blocks: [{ start: 600, end: 1095, isClipped: false }] },
    ]);
  });

  it('clips a booking that began on the previous day', () => {
    const schedule = buildSchedule({ ...booking, start: '2027-01-14T19:00:00.000Z' });

    expect(buildMechanicColumns(schedule, mechanics, DATE)).toMatchObject([
      { blocks: [{ start: 0, isClipped: true }] },
    ]);
  });
});

describe('buildBayColumns', () => {
  it('puts overlapping bookings without a bay in separate columns', () => {
    const schedule = buildSchedule(booking, { ...booking, id: 'second', mechanic_id: 'colleague' });

    const columns = buildBayColumns(schedule, mechanics, [{ id: 'bay', name: 'Пост 1' }], DATE);

    expect(columns.map(({ title }) => title)).toEqual(['Пост 1', 'Без поста', 'Без поста']);
  });
});

describe('listFreeCells', () => {
  it('splits the free working time at each half hour', () => {
    const columns = buildMechanicColumns(buildSchedule(booking), mechanics, DATE);

    expect(columns.flatMap(listFreeCells).map(({ start }) => start)).toEqual([
      540, 570, 1095, 1110,
    ]);
  });
});

describe('getFirstVisibleMinutes', () => {
  it.each([
    ['another day', null, 525],
    ['today at 06:00', 360, 345],
    ['today at 13:00', 780, 660],
    ['today at 18:00', 1080, 795],
  ])('opens %s', (_title, nowMinutes, expected) => {
    const columns = buildMechanicColumns(buildSchedule(), mechanics, DATE);

    expect(getFirstVisibleMinutes(columns, nowMinutes, 360)).toBe(expected);
  });
});
