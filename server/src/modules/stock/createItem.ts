import { randomUUID } from 'node:crypto';
import type { CreateItemInput } from '@domkrat/core/stock/schemas';
import { assertPermission, type TenantWriteContext, type WriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import { items } from '../../database/schema/stock';
import { resolveEditTime } from '../../writes/mergePatch';
import { insertMovements } from './insertMovements';
import { resolveCategoryId, warnAboutDuplicateBarcode } from './itemChecks';
import { recordPriceChanges } from './priceHistory';
import type { StockMovementInput } from './recordStockMovements';

export function buildOpeningMovement(itemId: string, qty: number, at: string): StockMovementInput {
  return { item_id: itemId, type: 'adjust', source: 'opening_stock', ref_id: null, qty, at };
}

/** The batch form of `createItem`. It checks no permission and adds no warnings. */
export async function createItems(
  context: TenantWriteContext,
  inputs: readonly (CreateItemInput & { id: string })[],
): Promise<void> {
  const rows = inputs.map((input) => ({
    id: input.id,
    category_id: input.category_id,
    name: input.name,
    sku: input.sku ?? '',
    barcode: input.barcode ?? '',
    manufacturer: input.manufacturer ?? '',
    storage_location: input.storage_location ?? '',
    unit: input.unit ?? 'piece',
    qty: input.opening_qty ?? 0,
    min_qty: input.min_qty ?? 0,
    price: input.price,
    cost: input.cost ?? 0,
    promo_pct: input.promo_pct,
    photos: input.photos ?? [],
  }));
  const firstPrices = inputs.map(({ id, price, edited_at }) => ({
    item_id: id,
    price,
    at: resolveEditTime(context, edited_at),
  }));
  const openingMovements = inputs.flatMap(({ id, opening_qty, cost = 0, edited_at }) => {
    const at = resolveEditTime(context, edited_at);
    return opening_qty
      ? { ...buildOpeningMovement(id, opening_qty, at), cost, cost_variance: 0 }
      : [];
  });

  await insertRows(context, items, rows);
  await recordPriceChanges(context, firstPrices);
  // The rows already hold their `qty`; `recordStockMovements` would write each a second time.
  await insertMovements(context, openingMovements);
}

export async function createItem(
  context: WriteContext,
  { id = randomUUID(), ...fields }: CreateItemInput,
): Promise<string> {
  if (fields.cost !== undefined) {
    assertPermission(context, 'cost.view');
  }
  if (fields.barcode) {
    await warnAboutDuplicateBarcode(context, id, fields.barcode);
  }
  const category_id = fields.category_id && (await resolveCategoryId(context, fields.category_id));

  await createItems(context, [{ ...fields, id, category_id }]);

  context.auditEvents.push({
    action: 'item.created',
    entity_id: id,
    details: { name: fields.name, price: fields.price, opening_qty: fields.opening_qty ?? 0 },
  });
  return id;
}
