import { randomUUID } from 'node:crypto';
import type { CreateItemInput } from '@domkrat/core/stock/schemas';
import { assertPermission, type WriteContext } from '../../context';
import { items } from '../../database/schema/stock';
import { resolveEditTime } from '../../writes/mergePatch';
import { resolveCategoryId, warnAboutDuplicateBarcode } from './itemChecks';
import { recordPriceChanges } from './priceHistory';
import { recordStockMovements } from './recordStockMovements';

export async function createItem(
  context: WriteContext,
  { id = randomUUID(), edited_at, opening_qty = 0, ...fields }: CreateItemInput,
): Promise<string> {
  if (fields.cost !== undefined) {
    assertPermission(context, 'cost.view');
  }
  if (fields.barcode) {
    await warnAboutDuplicateBarcode(context, id, fields.barcode);
  }
  const category_id = fields.category_id && (await resolveCategoryId(context, fields.category_id));
  const at = resolveEditTime(context, edited_at);

  await context.database
    .insert(items)
    .values({ ...fields, org_id: context.organisation.id, id, category_id });
  await recordPriceChanges(context, [{ item_id: id, price: fields.price, at }]);
  await recordStockMovements(context, [
    { item_id: id, type: 'adjust', source: 'opening_stock', ref_id: null, qty: opening_qty, at },
  ]);

  context.auditEvents.push({
    action: 'item.created',
    entity_id: id,
    details: { name: fields.name, price: fields.price, opening_qty },
  });
  return id;
}
