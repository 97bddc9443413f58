import { describe, expect, it } from 'vitest';
import { calculatePoints, calculateSpendablePoints, distributePoints } from './points';

const REFERENCE_ORDER = { total: 678_349, paid: 0, points_spent: 0, returned_amount: 0 };

describe('calculatePoints', () => {
  it('rounds down to a whole point', () => {
    expect(calculatePoints(628_349, 5)).toBe(314);
  });
});

describe('calculateSpendablePoints', () => {
  it('is limited by the cap', () => {
    expect(calculateSpendablePoints(REFERENCE_ORDER, 9000, 30)).toBe(2035);
  });

  it('is limited by the balance', () => {
    expect(calculateSpendablePoints(REFERENCE_ORDER, 820, 30)).toBe(820);
  });

  it('is limited by the whole roubles of amount_due', () => {
    expect(calculateSpendablePoints({ ...REFERENCE_ORDER, paid: 670_000 }, 820, 30)).toBe(83);
  });

  it('counts earlier spending against the cap', () => {
    expect(calculateSpendablePoints({ ...REFERENCE_ORDER, points_spent: 2000 }, 820, 30)).toBe(35);
  });

  it('is 0 for a negative balance', () => {
    expect(calculateSpendablePoints(REFERENCE_ORDER, -28, 30)).toBe(0);
  });
});

describe('distributePoints', () => {
  it('distributes by largest remainder', () => {
    const lines = [258_075, 359_870, 60_404].map((total) => ({ total, is_client_part: false }));

    expect(distributePoints(lines, 500).map(({ pointsAmount }) => pointsAmount)).toEqual([
      19_022, 26_526, 4452,
    ]);
  });

  it("omits a client's own part", () => {
    expect(distributePoints([{ total: 0, is_client_part: true }], 0)).toEqual([]);
  });
});
