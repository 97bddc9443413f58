import { describe, expect, it } from 'vitest';
import { isLowStock } from './stockBalance';

describe('isLowStock', () => {
  it.each([
    { qty: 2, min_qty: 3, archived: false, expected: true },
    { qty: 3, min_qty: 3, archived: false, expected: false },
    { qty: 0, min_qty: 0, archived: false, expected: false },
    { qty: -1, min_qty: 0, archived: false, expected: false },
    { qty: 2, min_qty: 3, archived: true, expected: false },
  ])('is $expected for qty $qty, min_qty $min_qty, archived $archived', ({ expected, ...item }) => {
    expect(isLowStock(item)).toBe(expected);
  });
});
