import { describe, expect, it } from 'vitest';
import {
  formatDateRange,
  getLastCompleteRange,
  getPreviousRange,
  getRangeToDate,
} from './dateRanges';

describe('getLastCompleteRange', () => {
  it.each([
    ['day', '2027-01-14', '2027-01-14'],
    ['week', '2027-01-04', '2027-01-10'],
    ['month', '2026-12-01', '2026-12-31'],
    ['year', '2026-01-01', '2026-12-31'],
  ] as const)('returns the last complete %s', (unit, start_date, end_date) => {
    expect(getLastCompleteRange(unit, '2027-01-15')).toEqual({ start_date, end_date });
  });
});

describe('getPreviousRange', () => {
  it.each([
    ['day', '2027-01-14', '2027-01-14'],
    ['week', '2027-01-04', '2027-01-08'],
    ['month', '2026-12-01', '2026-12-15'],
    ['year', '2026-01-01', '2026-01-15'],
  ] as const)('returns the same dates one %s earlier', (unit, start_date, end_date) => {
    const range = getRangeToDate(unit, '2027-01-15');

    expect(getPreviousRange(range, unit)).toEqual({ start_date, end_date });
  });

  it('clamps the end date to a shorter month', () => {
    const range = getRangeToDate('month', '2027-03-30');

    expect(getPreviousRange(range, 'month').end_date).toBe('2027-02-28');
  });

  it('returns whole months for a range of whole months', () => {
    expect(getPreviousRange({ start_date: '2027-01-01', end_date: '2027-02-28' })).toEqual({
      start_date: '2026-11-01',
      end_date: '2026-12-31',
    });
  });

  it('returns the same number of days for any other range', () => {
    expect(getPreviousRange({ start_date: '2027-01-05', end_date: '2027-01-14' })).toEqual({
      start_date: '2026-12-26',
      end_date: '2027-01-04',
    });
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-15', '2027-01-15', '15 января'],
    ['2027-01-01', '2027-01-15', '1–15 января'],
    ['2027-01-28', '2027-02-03', '28 января – 3 февраля'],
    ['2026-01-01', '2026-12-31', '1 января – 31 декабря 2026'],
    ['2026-12-28', '2027-01-03', '28 декабря 2026 – 3 января'],
  ])('formats %s to %s', (start_date, end_date, expected) => {
    expect(formatDateRange({ start_date, end_date }, '2027-03-01')).toBe(expected);
  });
});
