import { randomUUID } from 'node:crypto';
import { multiplyAmount } from '@domkrat/core/common/money';
import { buildLot } from '@domkrat/core/stock/lots/itemStock';
import type { CreateItemInput } from '@domkrat/core/stock/schemas';
import { assertPermission, type TenantWriteContext, type WriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import { items } from '../../database/schema/stock';
import { stockLots } from '../../database/schema/stockLots';
import { insertMovements, type StockMovementInput } from './insertMovements';
import { assertSupplierExists, resolveCategoryId, warnAboutDuplicateCodes } from './itemChecks';
import { recordPriceChanges } from './priceHistory';
import { resolveStockTime } from './stockTime';

export function buildOpeningMovement(itemId: string, qty: number, at: string): StockMovementInput {
  return {
    item_id: itemId,
    type: 'adjust',
    source: 'opening_stock',
    origin_id: randomUUID(),
    ref_id: null,
    qty,
    at,
  };
}

/** The batch form of `createItem`, without permission checks and warnings. A cost of 0 is unknown. */
export async function createItems(
  context: TenantWriteContext,
  inputs: readonly (CreateItemInput & { id: string })[],
): Promise<void> {
  const rows = inputs.map((input) => ({
    id: input.id,
    category_id: input.category_id,
    name: input.name,
    sku: input.sku ?? '',
    alternative_skus: input.alternative_skus ?? [],
    barcode: input.barcode ?? '',
    manufacturer: input.manufacturer ?? '',
    storage_location: input.storage_location ?? '',
    unit: input.unit ?? 'piece',
    qty: input.opening_qty ?? 0,
    min_qty: input.min_qty ?? 0,
    price: input.price,
    cost: input.cost ?? 0,
    is_cost_unknown: !input.cost,
    last_cost: input.cost || null,
    entered_cost: input.cost || null,
    last_lot_number: input.opening_qty ? 1 : 0,
    promo_pct: input.promo_pct,
    is_made_to_order: input.is_made_to_order ?? false,
    supplier_id: input.supplier_id ?? null,
    is_marked: input.is_marked ?? false,
    is_excisable: input.is_excisable ?? false,
    country_code: input.country_code ?? '',
    customs_declaration: input.customs_declaration ?? '',
    photos: input.photos ?? [],
  }));
  const firstPrices = inputs.map(({ id, price, edited_at }) => ({
    item_id: id,
    price,
    at: resolveStockTime(context, edited_at),
  }));
  const openingMovements = inputs.flatMap(({ id, opening_qty: qty, cost = 0, edited_at }) => {
    if (!qty) return [];

    const movement = buildOpeningMovement(id, qty, resolveStockTime(context, edited_at));
    return { ...movement, value: multiplyAmount(cost, qty), is_cost_unknown: cost === 0 };
  });
  const openingLots = openingMovements.map((movement) => ({
    ...buildLot(1, { ...movement, order_line_id: null }),
    item_id: movement.item_id,
  }));

  await insertRows(context, items, rows);
  await recordPriceChanges(context, firstPrices);
  // The rows already hold their `qty`; `recordStockMovements` would write each a second time.
  await insertMovements(context, openingMovements);
  await insertRows(context, stockLots, openingLots);
}

export async function createItem(
  context: WriteContext,
  { id = randomUUID(), ...fields }: CreateItemInput,
): Promise<string> {
  if (fields.cost !== undefined) {
    assertPermission(context, 'cost.view');
  }
  await assertSupplierExists(context, fields.supplier_id);
  await warnAboutDuplicateCodes(context, id, fields);
  const category_id = fields.category_id && (await resolveCategoryId(context, fields.category_id));

  await createItems(context, [{ ...fields, id, category_id }]);

  context.auditEvents.push({
    action: 'item.created',
    entity_id: id,
    details: { name: fields.name, price: fields.price, opening_qty: fields.opening_qty ?? 0 },
  });
  return id;
}
