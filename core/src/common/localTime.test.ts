import { describe, expect, it } from 'vitest';
import { addMonths, getInstant, getLocalDate, getLocalMinutes, isValidTimeZone } from './localTime';

describe('getLocalDate', () => {
  it('starts the next day at local midnight', () => {
    expect(getLocalDate('2027-03-10T20:59:59Z', 'Europe/Moscow')).toBe('2027-03-10');
    expect(getLocalDate('2027-03-10T21:00:00Z', 'Europe/Moscow')).toBe('2027-03-11');
  });
});

describe('getLocalMinutes', () => {
  it.each([
    ['Europe/Kaliningrad', 120],
    ['Europe/Saratov', 240],
    ['Asia/Barnaul', 420],
    ['Asia/Kamchatka', 720],
  ])('applies the offset of %s', (timeZone, expectedMinutes) => {
    expect(getLocalMinutes('2040-01-15T00:00:00Z', timeZone)).toBe(expectedMinutes);
  });

  it('applies a daylight saving transition within the day', () => {
    expect(getLocalMinutes('2027-03-28T00:30:00Z', 'Europe/Berlin')).toBe(90);
    expect(getLocalMinutes('2027-03-28T01:30:00Z', 'Europe/Berlin')).toBe(210);
  });
});

describe('getInstant', () => {
  it('converts a wall-clock time to UTC', () => {
    const instant = getInstant('2027-01-15', 17 * 60, 'Asia/Yekaterinburg');

    expect(instant.toISOString()).toBe('2027-01-15T12:00:00.000Z');
  });
});

describe('addMonths', () => {
  it('clamps the day in a shorter month', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });
});

describe('isValidTimeZone', () => {
  it('rejects an unknown zone', () => {
    expect(isValidTimeZone('Europe/Atlantis')).toBe(false);
  });
});
