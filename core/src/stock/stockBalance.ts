import type { Item } from './schemas';

/** True below the minimum. A negative quantity is below any minimum. */
export function isLowStock(item: Pick<Item, 'qty' | 'min_qty' | 'archived'>): boolean {
  return !item.archived && item.qty < item.min_qty;
}
