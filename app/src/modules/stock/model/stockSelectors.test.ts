import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import {
  countLowStockItems,
  filterItems,
  sumOpenOrderQuantities,
  type StockFilter,
} from './stockSelectors';

const items = [
  { name: 'Фильтр', sku: 'W712/95', category_id: 'filters', qty: 2, min_qty: 3 },
  { name: 'Антифриз', barcode: '4606882109904', qty: 28, min_qty: 10 },
  { name: 'Свеча', manufacturer: 'NGK', qty: -1, min_qty: 0 },
  { name: 'Тосол', qty: 0, min_qty: 5, archived: true },
] as Item[];

describe('filterItems', () => {
  it.each<[StockFilter, string, string[]]>([
    ['all', '', ['Антифриз', 'Свеча', 'Фильтр']],
    ['all', 'w71295', ['Фильтр']],
    ['all', '109904', ['Антифриз']],
    ['all', 'ngk свеча', ['Свеча']],
    ['low', '', ['Свеча', 'Фильтр']],
    ['category:filters', '', ['Фильтр']],
    ['archived', '', ['Тосол']],
  ])('applies filter %s with query "%s"', (filter, query, expectedNames) => {
    expect(filterItems(items, filter, query).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('countLowStockItems', () => {
  it('counts low and negative items outside the archive', () => {
    expect(countLowStockItems(items)).toBe(2);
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
