import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import {
  countLowStockItems,
  excludeAwaitedQty,
  filterItems,
  sumOpenOrderQuantities,
  type StockFilter,
} from './stockSelectors';

const items = [
  { name: 'Фильтр', sku: 'W712/95', category_id: 'filters', qty: 2, min_qty: 3 },
  { name: 'Антифриз', barcode: '4606882109904', qty: 28, min_qty: 10 },
  { name: 'Свеча', manufacturer: 'NGK', qty: -1, min_qty: 0 },
  { name: 'Тосол', qty: 0, min_qty: 5, archived: true },
].map((item): Partial<Item> => ({ ...item, alternative_skus: [] })) as Item[];

describe('filterItems', () => {
  it.each<[StockFilter, string, string[]]>([
    ['all', '', ['Антифриз', 'Свеча', 'Фильтр']],
    ['all', 'w71295', ['Фильтр']],
    ['all', '109904', ['Антифриз']],
    ['all', 'ngk свеча', ['Свеча']],
    ['low', '', ['Фильтр']],
    ['category:filters', '', ['Фильтр']],
    ['archived', '', ['Тосол']],
  ])('applies filter %s with query "%s"', (filter, query, expectedNames) => {
    expect(filterItems(items, filter, query).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('countLowStockItems', () => {
  it('counts the items below their minimum outside the archive', () => {
    expect(countLowStockItems(items)).toBe(1);
  });
});

describe('excludeAwaitedQty', () => {
  const item = { id: 'filter', qty: -3 } as Item;
  const line = { item_id: 'filter', qty: 1, shortfall_qty: 1, ordered_qty: 0 };

  function buildOrders(fields: object): WorkOrder[] {
    const lines = [{ ...line, qty: 5, shortfall_qty: 2, ...fields }, line];
    return [{ status: 'open', lines } as WorkOrder];
  }

  it('excludes only the shortfall of a line with an expected_cost', () => {
    expect(excludeAwaitedQty(item, buildOrders({ expected_cost: 47_000 })).qty).toBe(-1);
  });

  it('excludes the shortfall of a line whose expected_cost is redacted', () => {
    expect(excludeAwaitedQty(item, buildOrders({ is_purchase_planned: true })).qty).toBe(-1);
  });

  it('excludes every shortfall of a partly ordered item', () => {
    expect(excludeAwaitedQty(item, buildOrders({ ordered_qty: 1 })).qty).toBe(0);
  });

  it('excludes every shortfall of a made-to-order item', () => {
    expect(excludeAwaitedQty({ ...item, is_made_to_order: true }, buildOrders({})).qty).toBe(0);
  });
});

describe('sumOpenOrderQuantities', () => {
  it('sums the lines of open and ready orders only', () => {
    const orders = ['draft', 'open', 'ready', 'closed', 'cancelled'].map(
      (status) => ({ status, lines: [{ item_id: 'oil', qty: 4.3 }] }) as WorkOrder,
    );

    expect(sumOpenOrderQuantities(orders).get('oil')).toBe(8.6);
  });
});
