import { describe, expect, it } from 'vitest';
import { convertToIsoText } from './columns';

describe('convertToIsoText', () => {
  it.each([
    ['2027-01-08 05:00:00+00', '2027-01-08T05:00:00.000Z'],
    ['2027-01-08 05:00:00.12+00', '2027-01-08T05:00:00.120Z'],
    ['2027-01-08 05:00:00.123456+00', '2027-01-08T05:00:00.123Z'],
    ['2027-01-08 02:00:00+03', '2027-01-07T23:00:00.000Z'],
  ])('converts %s', (text, expectedText) => {
    expect(convertToIsoText(text)).toBe(expectedText);
  });
});
