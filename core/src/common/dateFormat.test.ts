import { describe, expect, it } from 'vitest';
import { formatDateTime } from './dateFormat';

describe('formatDateTime', () => {
  it.each([
    ['2027-01-15', 'сегодня, 14:30'],
    ['2027-01-16', 'вчера, 14:30'],
    ['2027-03-01', '15 января, 14:30'],
    ['2028-03-01', '15 января 2027, 14:30'],
  ])('formats relative to %s', (today, expected) => {
    expect(formatDateTime('2027-01-15T11:30:00Z', 'Europe/Moscow', today)).toBe(expected);
  });
});
