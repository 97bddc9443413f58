import { describe, expect, it } from 'vitest';
import { applyLineChanges, buildLine, calculateStockChanges } from './lines';

const line = buildLine(
  'order',
  { id: 'line', kind: 'goods', item_id: 'oil', name: 'Масло', qty: 4.3, price: 89_990 },
  { unit: 'liter' },
);

describe('applyLineChanges', () => {
  it('recalculates the total', () => {
    expect(applyLineChanges(line, { discount_pct: 7 }).total).toBe(359_870);
  });

  it("ignores a price on a client's part", () => {
    expect(applyLineChanges({ ...line, is_client_part: true }, { price: 100 }).total).toBe(0);
  });
});

describe('calculateStockChanges', () => {
  it.each([
    ['an added line', [], [line], [-4.3]],
    ['a deleted line', [line], [], [4.3]],
    ['a reduced line', [line], [{ ...line, qty: 4.1 }], [0.2]],
    ['an unchanged line', [line], [line], []],
    ['a free-text line', [], [{ ...line, item_id: null }], []],
  ])('returns the signed quantity of %s', (_name, previousLines, nextLines, expected) => {
    expect(calculateStockChanges(previousLines, nextLines).map((change) => change.qty)).toEqual(
      expected,
    );
  });
});
