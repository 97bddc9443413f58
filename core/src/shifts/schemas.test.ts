import { describe, expect, it } from 'vitest';
import { shiftTotalsSchema } from './schemas';

describe('shiftTotalsSchema', () => {
  it('reads a method or a collection kind that stored totals lack as 0', () => {
    const storedTotals = {
      takings: { cash: 120_000 },
      refunds: { cash: 5_000 },
      payment_count: 2,
      credit_amount: 0,
      collections: { collection: 30_000 },
    };

    expect(shiftTotalsSchema.parse(storedTotals)).toMatchObject({
      takings: { cash: 120_000, card: 0 },
      refunds: { cash: 5_000, card: 0 },
      collections: { collection: 30_000, expense: 0 },
    });
  });
});
