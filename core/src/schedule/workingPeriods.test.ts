import { describe, expect, it } from 'vitest';
import type { WorkingPattern } from './schemas';
import { DEFAULT_PATTERN } from './workingHours';
import { endPeriods, findPeriodPattern, startPeriod } from './workingPeriods';

const ROTATION: WorkingPattern = {
  kind: 'rotation',
  start_date: '2027-01-01',
  work_day_count: 2,
  rest_day_count: 2,
  hours: { start: 540, end: 1260 },
};
const undatedHours = { id: 'mechanic', pattern: DEFAULT_PATTERN };
const changedHours = { id: 'mechanic', ...startPeriod(undatedHours, ROTATION, '2027-01-15') };

describe('startPeriod', () => {
  it.each([
    ['2027-01-14', 'weekly'],
    ['2027-01-15', 'rotation'],
  ])('gives %s the %s pattern', (date, expectedKind) => {
    expect(findPeriodPattern(changedHours, date)?.kind).toBe(expectedKind);
  });

  it('replaces a period that starts later', () => {
    expect(startPeriod(changedHours, ROTATION, '2027-01-10').previous_periods).toEqual([
      { pattern: DEFAULT_PATTERN, start_date: null, end_date: '2027-01-09' },
    ]);
  });
});

describe('endPeriods', () => {
  it('keeps the hours of earlier dates', () => {
    expect(endPeriods(changedHours, '2027-01-20')).toMatchObject({
      start_date: '2027-01-15',
      end_date: '2027-01-19',
    });
  });

  it('returns null for hours that never applied', () => {
    expect(endPeriods({ ...undatedHours, start_date: '2027-01-20' }, '2027-01-20')).toBeNull();
  });
});
