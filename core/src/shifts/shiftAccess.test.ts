import { describe, expect, it } from 'vitest';
import { canViewShiftAmounts } from './shiftAccess';

describe('canViewShiftAmounts on 2027-01-15', () => {
  it.each([
    ['till.operate', null, false],
    ['revenue.view', null, true],
    ['revenue.view', '2027-01-09', true],
    ['revenue.view', '2027-01-08', false],
    ['finance.view', '2025-03-01', true],
  ] as const)('with %s and closingDate %s is %s', (permission, closingDate, expected) => {
    expect(canViewShiftAmounts(new Set([permission]), closingDate, '2027-01-15')).toBe(expected);
  });
});
