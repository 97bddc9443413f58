import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { sumQuantities } from '@domkrat/core/common/quantity';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import { isListedByDefault, isLowStock } from '@domkrat/core/stock/stockBalance';
import { calculateExpectedQty } from '@domkrat/core/stock/stocktakeTotals';
import { searchArchivedItems, searchItems } from './itemSearch';

export type StockFilter = 'all' | 'low' | 'archived' | `category:${string}`;

/** Counts the items that are below their minimum. */
export const countLowStockItems = memoizeByReference(
  (items: readonly Item[]) => items.filter(isLowStock).length,
);

export const countArchivedItems = memoizeByReference(
  (items: readonly Item[]) => items.filter((item) => item.archived).length,
);

export function filterItems(items: readonly Item[], filter: StockFilter, query: string): Item[] {
  if (filter === 'archived') return searchArchivedItems(items, query);

  const foundItems = searchItems(items, query);
  const matchingItems = query === '' ? foundItems.filter(isListedByDefault) : foundItems;
  if (filter === 'all') return matchingItems;
  if (filter === 'low') return matchingItems.filter(isLowStock);

  const categoryId = filter.replace('category:', '');
  return matchingItems.filter((item) => item.category_id === categoryId);
}

function sumQuantitiesByItemId(lines: readonly OrderLine[]): ReadonlyMap<string, number> {
  const quantities = new Map<string, number>();

  for (const { item_id, qty, is_client_part } of lines) {
    if (item_id && !is_client_part) {
      quantities.set(item_id, sumQuantities([quantities.get(item_id) ?? 0, qty]));
    }
  }
  return quantities;
}

function listOpenLines(orders: readonly WorkOrder[]): OrderLine[] {
  return orders.filter(isOrderActive).flatMap(({ lines }) => lines);
}

/** Returns, by item id, the quantity that unfinished orders have already taken from stock. */
export const sumOpenOrderQuantities = memoizeByReference((orders: readonly WorkOrder[]) =>
  sumQuantitiesByItemId(listOpenLines(orders)),
);

function isLineAwaited(line: OrderLine): boolean {
  return typeof line.expected_cost === 'number' || line.supply_status === 'ordered';
}

const sumAwaitedQuantities = memoizeByReference((orders: readonly WorkOrder[]) =>
  sumQuantitiesByItemId(listOpenLines(orders).filter(isLineAwaited)),
);

/** Returns `item` with the quantity that a count should find, as far as the phone can tell. */
export function excludeAwaitedQty(item: Item, orders: readonly WorkOrder[]): Item {
  const awaitedQty = sumAwaitedQuantities(orders).get(item.id) ?? 0;

  return { ...item, qty: calculateExpectedQty(item.qty, awaitedQty) };
}

const sumShortfalls = memoizeByReference((orders: readonly WorkOrder[]) =>
  sumQuantitiesByItemId(
    listOpenLines(orders).map((line) => ({ ...line, qty: line.shortfall_qty })),
  ),
);

/** True when the item is negative only by what unfinished orders await. */
export function isItemAwaited(item: Item, orders: readonly WorkOrder[]): boolean {
  return item.qty < 0 && (sumShortfalls(orders).get(item.id) ?? 0) >= -item.qty;
}
