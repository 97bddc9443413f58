import { listLinesToPrice } from './awaitedParts';

const items = new Map([['part', { id: 'part', price: 0, is_made_to_order: true }]]);

function buildOrder(lineFields: object) {
  const line = { id: 'part', item_id: 'part', price: 0, supply_status: 'received', ...lineFields };
  return { status: 'open', lines: [line] };
}

describe('listLinesToPrice', () => {
  it.each(['ordered', 'received'])('lists an unpriced part that is %s', (supply_status) => {
    expect(listLinesToPrice([buildOrder({ supply_status })], items)).toHaveLength(1);
  });

  it.each([{ supply_status: 'to_order' }, { is_free: true }, { price: 50_000 }])(
    'omits a part with %o',
    (lineFields) => {
      expect(listLinesToPrice([buildOrder(lineFields)], items)).toEqual([]);
    },
  );
});
