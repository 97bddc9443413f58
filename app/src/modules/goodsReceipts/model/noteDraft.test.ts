import { buildNoteLines, splitIntoPortions } from './noteDraft';

function buildNote(...lines) {
  const defaults = { name: 'Свеча', sku: 'BKR6E', item_id: 'plug', order_line_id: null, qty: 1 };
  return { lines: lines.map((line, index) => ({ id: `line-${index}`, ...defaults, ...line })) };
}

function buildInput(note, shortfalls = []) {
  return buildNoteLines(note, splitIntoPortions(note, shortfalls));
}

describe('buildNoteLines', () => {
  it('splits a line between its named order, the other orders and stock', () => {
    const note = buildNote({ qty: 3, total: 100_000, order_line_id: 'second' });
    const shortfalls = ['first', 'second'].map((id) => ({
      item_id: 'plug',
      order_line_id: id,
      qty: 1,
    }));

    expect(buildInput(note, shortfalls).lines).toMatchObject([
      { order_line_id: 'second', qty: 1, total: 33_333 },
      { order_line_id: 'first', qty: 1, total: 33_334 },
      { order_line_id: null, qty: 1, total: 33_333 },
    ]);
  });

  it('distributes a service over the goods by their totals', () => {
    const service = { item_id: null, is_service: true, total: 40_000 };

    const { lines } = buildInput(buildNote({ total: 300_000 }, { total: 100_000 }, service));

    expect(lines.map((line) => line.total)).toEqual([330_000, 110_000]);
  });

  it('creates one item for a new article at two prices', () => {
    const input = buildInput(
      buildNote({ item_id: null, total: 100 }, { item_id: null, total: 200 }),
    );

    expect(input).toMatchObject({
      new_items: [{ id: 'line-0' }],
      lines: [{ item_id: 'line-0' }, { item_id: 'line-0' }],
    });
  });
});
