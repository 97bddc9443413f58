import { describe, expect, it } from 'vitest';
import type { WorkingPattern } from './schemas';
import {
  getPatternHours,
  getWorkingInterval,
  getWorkingRange,
  type WorkCalendar,
} from './workingHours';

const hours = { start: 540, end: 1260 };
const calendar: WorkCalendar = { timeZone: 'Asia/Yekaterinburg', workingHours: [], absences: [] };

describe('getPatternHours', () => {
  const rotation: WorkingPattern = {
    kind: 'rotation',
    start_date: '2027-01-11',
    work_day_count: 2,
    rest_day_count: 2,
    hours,
  };
  const weekly: WorkingPattern = {
    kind: 'weekly',
    days: [hours, null, null, null, null, null, null],
  };

  it.each([
    ['2027-01-08', hours],
    ['2027-01-10', null],
    ['2027-01-11', hours],
    ['2027-01-12', hours],
    ['2027-01-13', null],
    ['2027-01-14', null],
    ['2027-01-15', hours],
  ])('resolves %s in a 2/2 rotation that starts on 2027-01-11', (date, expected) => {
    expect(getPatternHours(rotation, date)).toEqual(expected);
  });

  it('reads index 0 of a weekly pattern on Monday', () => {
    expect(getPatternHours(weekly, '2027-01-11')).toEqual(hours);
  });
});

describe('getWorkingRange', () => {
  it('returns null on the last day of an absence', () => {
    const absences = [
      {
        employee_id: 'mechanic',
        start_date: '2027-01-11',
        end_date: '2027-01-15',
        reason: 'vacation',
      } as const,
    ];

    expect(getWorkingRange({ ...calendar, absences }, 'mechanic', '2027-01-15')).toBeNull();
  });
});

describe('getWorkingInterval', () => {
  it("defaults to 09:00 through 19:00 in the organisation's zone", () => {
    expect(getWorkingInterval(calendar, 'mechanic', '2027-01-17')).toEqual({
      start: Date.parse('2027-01-17T04:00:00Z'),
      end: Date.parse('2027-01-17T14:00:00Z'),
    });
  });
});
