import { describe, expect, it } from 'vitest';
import type { BookedSlot } from './bookings';
import { calculateWorkload, getWorkloadPercent } from './workload';

/** From 10:00 to 13:00 in Moscow. */
const booking: BookedSlot = {
  id: 'booking',
  mechanic_id: 'mechanic',
  bay_id: null,
  status: 'booked',
  start: '2027-01-15T07:00:00.000Z',
  end: '2027-01-15T10:00:00.000Z',
};

function calculateTwoDayWorkload(changes: Partial<BookedSlot>) {
  const schedule = {
    timeZone: 'Europe/Moscow',
    workingHours: [],
    absences: [],
    bookings: [{ ...booking, ...changes }],
  };
  return calculateWorkload(schedule, 'mechanic', '2027-01-15', '2027-01-16');
}

describe('calculateWorkload', () => {
  it('sums booked and working time over the period', () => {
    expect(calculateTwoDayWorkload({})).toEqual({ bookedMinutes: 180, workingMinutes: 1200 });
  });

  it('excludes booked time after working hours', () => {
    expect(calculateTwoDayWorkload({ end: '2027-01-15T18:00:00.000Z' }).bookedMinutes).toBe(540);
  });

  it('excludes a no-show', () => {
    expect(calculateTwoDayWorkload({ status: 'no_show' }).bookedMinutes).toBe(0);
  });

  it("excludes another mechanic's booking", () => {
    expect(calculateTwoDayWorkload({ mechanic_id: 'colleague' }).bookedMinutes).toBe(0);
  });
});

describe('getWorkloadPercent', () => {
  it('returns 0 without working time', () => {
    expect(getWorkloadPercent({ bookedMinutes: 0, workingMinutes: 0 })).toBe(0);
  });
});
