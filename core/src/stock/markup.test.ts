import { describe, expect, it } from 'vitest';
import { calculateSalePrice, DEFAULT_MARKUP_TIERS, markupTiersSchema } from './markup';

describe('calculateSalePrice', () => {
  it.each([
    { cost: 40_000, expected: 60_000 },
    { cost: 99_999, expected: 150_000 },
    { cost: 100_000, expected: 135_000 },
    { cost: 470_000, expected: 635_000 },
    { cost: 500_000, expected: 625_000 },
  ])('gives $expected for a cost of $cost', ({ cost, expected }) => {
    expect(calculateSalePrice(cost, DEFAULT_MARKUP_TIERS)).toBe(expected);
  });
});

describe('markupTiersSchema', () => {
  it.each([
    { bounds: [] },
    { bounds: [100] },
    { bounds: [null, null] },
    { bounds: [200, 100, null] },
  ])('rejects the bounds $bounds', ({ bounds }) => {
    const tiers = bounds.map((cost_below) => ({ cost_below, markup_pct: 30 }));

    expect(markupTiersSchema.safeParse(tiers).success).toBe(false);
  });
});
