import { describe, expect, it } from 'vitest';
import type { WeeklyPattern } from '../schedule/schemas';
import { DEFAULT_HOURS } from '../schedule/workingHours';
import { calculateBasePay, calculateBasePayTerms } from './basePay';
import type { BasePayTerms } from './schemas';

const WEEKDAYS: WeeklyPattern = {
  kind: 'weekly',
  days: [DEFAULT_HOURS, DEFAULT_HOURS, DEFAULT_HOURS, DEFAULT_HOURS, DEFAULT_HOURS, null, null],
};

/** April 2027 starts on a Thursday and has 22 weekdays. */
function calculateAprilTerms(hired_on: string, hoursStartDate: string): BasePayTerms {
  return calculateBasePayTerms(
    {
      timeZone: 'Europe/Moscow',
      workingHours: [{ id: 'admin', pattern: WEEKDAYS, start_date: hoursStartDate }],
      absences: [],
    },
    {
      id: 'admin',
      hired_on,
      active: true,
      inactive_intervals: [],
      monthly_base_pay: 6_000_000,
      base_pay_history: [],
    },
    { period: '2027-04', today: '2027-04-25' },
  );
}

describe('calculateBasePayTerms', () => {
  it('omits the days off of the stored hours', () => {
    expect(calculateAprilTerms('2027-01-01', '2027-01-01')).toMatchObject({
      worked_day_count: 17,
      scheduled_day_count: 22,
    });
  });

  it('counts every day before the start_date of the first hours', () => {
    expect(calculateAprilTerms('2027-01-01', '2027-04-21')).toMatchObject({
      worked_day_count: 23,
      scheduled_day_count: 28,
    });
  });

  it("applies a new employee's hours to the days before hired_on", () => {
    expect(calculateAprilTerms('2027-04-21', '2027-04-21')).toMatchObject({
      worked_day_count: 3,
      scheduled_day_count: 22,
    });
  });
});

describe('calculateBasePay', () => {
  it('returns 0 for a month without a scheduled day', () => {
    expect(
      calculateBasePay({
        monthly_base_pay: 6_000_000,
        worked_day_count: 0,
        scheduled_day_count: 0,
      }),
    ).toBe(0);
  });
});
