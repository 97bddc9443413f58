import { calculateOwnEarnings } from './ownEarnings';

const TODAY = '2027-01-15';
const ACCRUAL = {
  type: 'accrual',
  accrual_kind: 'service',
  period: '2027-01',
  date: TODAY,
  amount: 80_000,
} as const;

describe('calculateOwnEarnings', () => {
  it('counts an accrual of an earlier day only in the month', () => {
    expect(calculateOwnEarnings([ACCRUAL, { ...ACCRUAL, date: '2027-01-14' }], TODAY)).toEqual({
      dayAmount: 80_000,
      monthAmount: 160_000,
    });
  });

  it('counts base pay only in the month', () => {
    expect(calculateOwnEarnings([{ ...ACCRUAL, accrual_kind: 'base_pay' }], TODAY)).toEqual({
      dayAmount: 0,
      monthAmount: 80_000,
    });
  });

  it('ignores the entries of another period', () => {
    expect(calculateOwnEarnings([{ ...ACCRUAL, period: '2026-12' }], TODAY).monthAmount).toBe(0);
  });
});
