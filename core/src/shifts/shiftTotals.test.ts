import { describe, expect, it } from 'vitest';
import { calculateExpectedCash, calculateShiftRevenue, calculateShiftTotals } from './shiftTotals';

describe('calculateExpectedCash', () => {
  it('adds cash payments to the float and subtracts refunds and collections of every kind', () => {
    const totals = calculateShiftTotals(
      [
        { kind: 'payment', method: 'cash', amount: 4_830_000, count: 7 },
        { kind: 'payment', method: 'card', amount: 2_605_000, count: 4 },
        { kind: 'refund', method: 'cash', amount: -55_952, count: 1 },
      ],
      [
        { kind: 'collection', amount: 3_000_000 },
        { kind: 'deposit', amount: -200_000 },
        { kind: 'payroll', amount: 500_000 },
        { kind: 'supplier', amount: 1_240_000 },
        { kind: 'expense', amount: 85_000 },
      ],
    );

    expect(calculateExpectedCash(500_000, totals)).toBe(649_048);
  });
});

describe('calculateShiftTotals', () => {
  it('moves a corrected payment to its new method without counting a refund or a payment', () => {
    const totals = calculateShiftTotals(
      [
        { kind: 'payment', method: 'cash', amount: 200_000, count: 1 },
        { kind: 'correction', method: 'cash', amount: -200_000, count: 1 },
        { kind: 'correction', method: 'card', amount: 200_000, count: 1 },
      ],
      [],
    );

    expect(totals).toMatchObject({
      takings: { cash: 0, card: 200_000 },
      refunds: { cash: 0 },
      payment_count: 1,
    });
  });
});

describe('calculateShiftRevenue', () => {
  it('excludes the amount handed over on credit', () => {
    const totals = calculateShiftTotals(
      [
        { kind: 'payment', method: 'fps', amount: 250_000, count: 1 },
        { kind: 'payment', method: 'instalment', amount: 750_000, count: 1 },
      ],
      [],
    );

    expect(calculateShiftRevenue(totals)).toBe(250_000);
  });
});
