import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { sumQuantities } from '@domkrat/core/common/quantity';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import { isListedByDefault, isLowStock } from '@domkrat/core/stock/stockBalance';
import { calculateExpectedQty } from '@domkrat/core/stock/stocktakeTotals';
import { groupBy } from 'es-toolkit';
import { searchArchivedItems, searchItems } from './itemSearch';

export type StockFilter = 'all' | 'low' | 'archived' | `category:${string}`;

/** Counts the items that are below their minimum. */
export const countLowStockItems = memoizeByReference(
  (items: readonly Item[]) => items.filter(isLowStock).length,
);

export const countArchivedItems = memoizeByReference(
  (items: readonly Item[]) => items.length - searchItems(items, '').length,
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

const groupOpenLinesByItemId = memoizeByReference((orders: readonly WorkOrder[]) => {
  const lines = orders.filter(isOrderActive).flatMap((order) => order.lines);

  return groupBy(
    lines.filter((line) => line.item_id && !line.is_client_part),
    (line) => line.item_id ?? '',
  );
});

/** Returns, by item id, the quantity that unfinished orders have already taken from stock. */
export const sumOpenOrderQuantities = memoizeByReference(
  (orders: readonly WorkOrder[]): ReadonlyMap<string, number> =>
    new Map(
      Object.entries(groupOpenLinesByItemId(orders)).map(([itemId, lines]) => [
        itemId,
        sumQuantities(lines.map((line) => line.qty)),
      ]),
    ),
);

function sumShortfalls(lines: readonly OrderLine[] = []): number {
  return sumQuantities(lines.map((line) => line.shortfall_qty));
}

/** Returns `item` with the quantity that a count should find. It mirrors `sumAwaitedQuantities`. */
export function excludeAwaitedQty(item: Item, orders: readonly WorkOrder[]): Item {
  const lines = groupOpenLinesByItemId(orders)[item.id] ?? [];
  const isEveryLineAwaited = item.is_made_to_order || lines.some((line) => line.ordered_qty > 0);
  const awaitedLines = lines.filter(
    (line) =>
      isEveryLineAwaited || line.is_purchase_planned || typeof line.expected_cost === 'number',
  );

  return { ...item, qty: calculateExpectedQty(item.qty, sumShortfalls(awaitedLines)) };
}

/** True when the item is negative only by what unfinished orders await. */
export function isItemAwaited(item: Item, orders: readonly WorkOrder[]): boolean {
  return item.qty < 0 && sumShortfalls(groupOpenLinesByItemId(orders)[item.id]) >= -item.qty;
}
