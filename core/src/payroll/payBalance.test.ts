import { describe, expect, it } from 'vitest';
import { calculatePayBalance, exceedsFineLimit, type PayAmount } from './payBalance';

describe('calculatePayBalance', () => {
  it('subtracts fines and payouts from accruals and bonuses', () => {
    const amounts: PayAmount[] = [
      { period: '2027-01', type: 'accrual', amount: 5_000_000 },
      { period: '2027-01', type: 'bonus', amount: 300_000 },
      { period: '2027-01', type: 'fine', amount: 50_000 },
      { period: '2027-01', type: 'advance', amount: 1_500_000 },
      { period: '2027-01', type: 'salary', amount: 3_000_000 },
    ];

    expect(calculatePayBalance(amounts, '2027-01').balance).toBe(750_000);
  });

  it('carries a negative balance across a period without entries', () => {
    const amounts: PayAmount[] = [
      { period: '2026-12', type: 'advance', amount: 500_000 },
      { period: '2027-02', type: 'accrual', amount: 1_200_000 },
    ];

    expect(calculatePayBalance(amounts, '2027-02')).toMatchObject({
      carried_over: -500_000,
      balance: 700_000,
    });
  });

  it('stops carrying a negative balance once a later period covers it', () => {
    const amounts: PayAmount[] = [
      { period: '2027-01', type: 'accrual', amount: 500_000 },
      { period: '2026-12', type: 'advance', amount: 500_000 },
    ];

    expect(calculatePayBalance(amounts, '2027-02').carried_over).toBe(0);
  });

  it.each(['2027-01', '2027-02'])(
    'sums 15,380 and −740 to a total_balance of 14,640 in %s',
    (period) => {
      const amounts: PayAmount[] = [
        { period: '2027-01', type: 'accrual', amount: 1_538_000 },
        { period: '2027-02', type: 'accrual', amount: -74_000 },
      ];

      expect(calculatePayBalance(amounts, period).total_balance).toBe(1_464_000);
    },
  );

  it('keeps a positive balance in its own period', () => {
    const amounts: PayAmount[] = [{ period: '2027-01', type: 'accrual', amount: 3_000_000 }];

    expect(calculatePayBalance(amounts, '2027-02')).toMatchObject({
      balance: 0,
      unpaid_periods: [{ period: '2027-01', balance: 3_000_000 }],
    });
  });
});

describe('exceedsFineLimit', () => {
  const totals = { accrual: 900_000, bonus: 100_000, fine: 50_000, advance: 0, salary: 0 };

  it('allows fines of exactly 20% of accruals and bonuses', () => {
    expect(exceedsFineLimit(totals, 150_000)).toBe(false);
  });

  it('counts the earlier fines of the period', () => {
    expect(exceedsFineLimit(totals, 150_001)).toBe(true);
  });
});
