// The server and the app's prediction of an offline edit both use these rules.
import type { LineFields, NewLine } from '../orders/inputSchemas';
import type { OrderLine } from '../orders/schemas';
import type { Item } from '../stock/schemas';
import type { AddPartInput, PartFields } from './schemas';

type PartItemFields = Pick<
  Item,
  'name' | 'sku' | 'manufacturer' | 'supplier_id' | 'price' | 'cost' | 'is_made_to_order'
>;

export function isPartUnpriced(
  line: Pick<OrderLine, 'price' | 'is_free'>,
  item: Pick<Item, 'is_made_to_order'> | undefined,
): boolean {
  return line.price === 0 && !line.is_free && item?.is_made_to_order === true;
}

/** True for an unpriced part that the client has to pay for. It prevents the handover. */
export function isPartPriceRequired(
  line: Pick<OrderLine, 'id' | 'price' | 'is_free' | 'discount_pct' | 'is_client_part'>,
  item: Pick<Item, 'id' | 'price' | 'is_made_to_order'> | undefined,
): boolean {
  if (!item || !isPartUnpriced(line, item) || line.is_client_part || line.discount_pct === 100) {
    return false;
  }
  // Any other line copies the item's price, so a price of 0 for a priced item was entered.
  return line.id === item.id || item.price === 0;
}

/** Null while the purchase price is unknown. */
export function getPurchasePrice(line: OrderLine): number | null {
  return line.expected_cost ?? (line.is_cost_unknown ? null : (line.cost ?? null));
}

export function getPartItemFields(part: PartFields): PartItemFields {
  return {
    name: part.name,
    sku: part.sku ?? '',
    manufacturer: part.manufacturer ?? '',
    supplier_id: part.supplier_id ?? null,
    price: part.price ?? 0,
    is_made_to_order: true,
    ...(typeof part.expected_cost === 'number' && { cost: part.expected_cost }),
  };
}

export function getPartLineFields({
  name,
  qty,
  price,
  expected_cost = null,
}: PartFields): Pick<LineFields, 'name' | 'qty' | 'price' | 'expected_cost'> {
  return { name, qty, price: price ?? 0, expected_cost };
}

export function buildPartLine({
  id,
  mechanic_id,
  ...part
}: AddPartInput & { id: string }): NewLine & { id: string } {
  return { ...getPartLineFields(part), id, kind: 'goods', item_id: id, mechanic_id };
}
