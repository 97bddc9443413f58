import { describe, expect, it } from 'vitest';
import { calculateRefundShare } from './payEntries';

describe('calculateRefundShare', () => {
  it('returns shares of partial refunds that sum to the whole amount', () => {
    const shares = [0, 1, 2].map((returned_qty) =>
      calculateRefundShare(10_000, { qty: 3, returned_qty }, 1),
    );

    expect(shares).toEqual([3333, 3334, 3333]);
  });

  it('accepts fractional quantities', () => {
    expect(calculateRefundShare(17_994, { qty: 4.3, returned_qty: 0 }, 0.3)).toBe(1255);
  });
});
