import {
  fillLineDiscount,
  getNewOrderPricing,
  type Discounts,
} from '@domkrat/core/orders/discounts';
import type { NewLine } from '@domkrat/core/orders/inputSchemas';
import { buildLine } from '@domkrat/core/orders/lines';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import { sumBy } from 'es-toolkit';
import type { Table } from '../../../sync/tables';
import type { Basket } from './basket';

export interface SaleEntry {
  /** What the request sends. */
  input: NewLine;
  /** What the server will store, except that its `id` is that of the item. */
  line: OrderLine;
  /** A scanned code will make the item marked, so it already is here. */
  item: Item;
}

export interface PricedSale {
  id: string;
  client_id: string | null;
  entries: SaleEntry[];
  total: number;
}

/** Applies the current prices and the client's discount to `basket`. */
export function priceBasket(
  id: string,
  basket: Basket,
  items: Table<'items'>,
  client: (Discounts & { id: string }) | undefined,
): PricedSale {
  const pricing = getNewOrderPricing(client, null);

  const entries = basket.lines.flatMap((basketLine): SaleEntry[] => {
    const item = items.get(basketLine.item_id);
    if (!item) {
      return [];
    }

    const input: NewLine = { ...basketLine, kind: 'goods', name: item.name, price: item.price };
    const line = buildLine(id, { ...fillLineDiscount(input, pricing), id: item.id }, item);
    const is_marked = item.is_marked || line.marking_codes.length > 0;
    return [{ input, line, item: { ...item, is_marked } }];
  });

  return {
    id,
    client_id: client?.id ?? null,
    entries,
    total: sumBy(entries, ({ line }) => line.total),
  };
}
