import { describe, expect, it } from 'vitest';
import { suggestCashAmounts, sumMoney } from './tenders';

describe('sumMoney', () => {
  it('excludes credit', () => {
    expect(
      sumMoney([
        { method: 'cash', amount: 250_000 },
        { method: 'instalment', amount: 750_000 },
      ]),
    ).toBe(250_000);
  });
});

describe('suggestCashAmounts', () => {
  it('rounds up to each banknote without duplicates', () => {
    expect(suggestCashAmounts(428_349)).toEqual([430_000, 450_000, 500_000]);
  });

  it('omits the exact amount', () => {
    expect(suggestCashAmounts(200_000)).toEqual([500_000]);
  });
});
