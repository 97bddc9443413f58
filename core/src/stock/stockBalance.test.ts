import { describe, expect, it } from 'vitest';
import { applyMovement, isLowStock } from './stockBalance';

const receipt = { source: 'goods_receipt', qty: 6, cost: 45_550 } as const;

describe('applyMovement', () => {
  it('averages 4 at 400.00 and 6 at 455.50 to 433.30', () => {
    expect(applyMovement({ qty: 4, cost: 40_000 }, receipt)).toEqual({
      balance: { qty: 10, cost: 43_330 },
      costVariance: 0,
    });
  });

  it.each([0, -2])('takes the incoming price at quantity %d', (qty) => {
    expect(applyMovement({ qty, cost: 40_000 }, receipt).balance.cost).toBe(45_550);
  });

  it('reports the price of a part used before its receipt as variance', () => {
    expect(applyMovement({ qty: -1, cost: 0 }, receipt).costVariance).toBe(45_550);
  });

  it('reports the rounding of the average as variance', () => {
    expect(applyMovement({ qty: 1, cost: 45_549 }, receipt).costVariance).toBe(-1);
  });

  it('keeps the average when stock decreases', () => {
    const movement = { source: 'supplier_return', qty: -1, cost: 45_550 } as const;

    expect(applyMovement({ qty: 10, cost: 43_330 }, movement).balance.cost).toBe(43_330);
  });

  it('keeps the average when a stocktake increases stock', () => {
    const movement = { source: 'stocktake', qty: 2, cost: 40_000 } as const;

    expect(applyMovement({ qty: 10, cost: 43_330 }, movement).balance.cost).toBe(43_330);
  });
});

describe('isLowStock', () => {
  it.each([
    { qty: 2, min_qty: 3, archived: false, expected: true },
    { qty: 3, min_qty: 3, archived: false, expected: false },
    { qty: 0, min_qty: 0, archived: false, expected: false },
    { qty: -1, min_qty: 0, archived: false, expected: true },
    { qty: 2, min_qty: 3, archived: true, expected: false },
  ])('is $expected for qty $qty, min_qty $min_qty, archived $archived', ({ expected, ...item }) => {
    expect(isLowStock(item)).toBe(expected);
  });
});
