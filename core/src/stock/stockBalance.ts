import type { Item } from './schemas';

/** An item without a minimum is never low. */
export function isLowStock(item: Pick<Item, 'qty' | 'min_qty' | 'archived'>): boolean {
  return !item.archived && item.min_qty > 0 && item.qty < item.min_qty;
}

/** False for a made-to-order item without stock or a minimum. */
export function isListedByDefault(
  item: Pick<Item, 'qty' | 'min_qty' | 'is_made_to_order'>,
): boolean {
  return !item.is_made_to_order || item.qty > 0 || item.min_qty > 0;
}
