import type { UpdateItemInput } from '@domkrat/core/stock/schemas';
import { assertPermission, type WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { items, type ItemRow } from '../../database/schema/stock';
import { mergePatch, resolveEditTime } from '../../writes/mergePatch';
import { resolveCategoryId, warnAboutDuplicateBarcode } from './itemChecks';
import { recordPriceChanges } from './priceHistory';
import { getItemRow } from './queries';

function auditItemChanges(context: WriteContext, previousItem: ItemRow, item: ItemRow): void {
  function addEvent(action: string, details = {}): void {
    context.auditEvents.push({
      action,
      entity_id: item.id,
      details: { name: item.name, ...details },
    });
  }

  if (item.price !== previousItem.price) {
    addEvent('item.price_changed', { previous_price: previousItem.price, price: item.price });
  }
  if (item.cost !== previousItem.cost) addEvent('item.cost_corrected');
  if (item.promo_pct !== previousItem.promo_pct) addEvent('item.promo_changed');
  if (item.archived !== previousItem.archived) {
    addEvent(item.archived ? 'item.archived' : 'item.restored');
  }
}

/** The audit log can be read without `cost.view`, so a conflict over the cost keeps no values. */
function redactCostConflict(context: WriteContext): void {
  const event = context.auditEvents.find(({ details }) => details?.field === 'cost');
  if (event) {
    event.details = { table: 'items', field: 'cost' };
  }
}

/** A new `cost` corrects the valuation of the stock on hand. It posts no movement. */
export async function updateItem(
  context: WriteContext,
  id: string,
  patch: UpdateItemInput,
): Promise<string> {
  if (patch.changed_fields.cost !== undefined) {
    assertPermission(context, 'cost.view');
  }

  const item = await getItemRow(context, id);
  const changes = mergePatch(context, 'items', item, patch);
  redactCostConflict(context);

  if (changes.barcode) {
    await warnAboutDuplicateBarcode(context, id, changes.barcode);
  }
  if (changes.category_id) {
    changes.category_id = await resolveCategoryId(context, changes.category_id);
  }

  await context.database
    .update(items)
    .set(changes)
    .where(matchRow(context, items, id));
  if (changes.price !== undefined && changes.price !== item.price) {
    const at = resolveEditTime(context, patch.edited_at);
    await recordPriceChanges(context, [{ item_id: id, price: changes.price, at }]);
  }

  auditItemChanges(context, item, { ...item, ...changes });
  return id;
}
