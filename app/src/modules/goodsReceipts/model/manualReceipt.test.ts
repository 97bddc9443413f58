import {
  addScan,
  calculateManualLineTotal,
  findScannedLineIndex,
  isLineUnscanned,
} from './manualReceipt';

function buildOrderedLine(item_id, qty) {
  return { item_id, qty, ordered_qty: qty, price: 45_000 };
}

describe('scanning a delivery against its order', () => {
  it('counts a prefilled quantity again from 1', () => {
    expect(addScan(addScan(buildOrderedLine('filter', 10))).qty).toBe(2);
  });

  it('marks the other lines as unscanned after the first scan', () => {
    const lines = [addScan(buildOrderedLine('filter', 1)), buildOrderedLine('plug', 4)];

    expect(lines.map((line) => isLineUnscanned(line, lines))).toEqual([false, true]);
  });

  it('moves to the next line of an item when one is complete', () => {
    const lines = [addScan(buildOrderedLine('filter', 1)), buildOrderedLine('filter', 1)];

    expect(findScannedLineIndex(lines, 'filter')).toBe(1);
  });
});

describe('calculateManualLineTotal', () => {
  it('keeps the posted total of an unchanged line', () => {
    expect(calculateManualLineTotal({ qty: 3, price: 33_333, total: 100_000 })).toBe(100_000);
  });

  it('recalculates the total after the quantity changes', () => {
    expect(calculateManualLineTotal({ qty: 2, price: 33_333, total: 100_000 })).toBe(66_666);
  });
});
