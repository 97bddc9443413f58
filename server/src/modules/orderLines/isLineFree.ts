import type { OrderLineRow } from '../../database/schema/orders';

/** True when an edit has set `price` to 0. A requested part is created with that price instead. */
export function isLineFree(line: Pick<OrderLineRow, 'price' | 'field_edits'>): boolean {
  return line.price === 0 && line.field_edits.price !== undefined;
}
