import type { UpdateItemInput } from '@domkrat/core/stock/schemas';
import { assertPermission, type TenantWriteContext, type WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { items, type ItemRow } from '../../database/schema/stock';
import { mergePatch, resolveEditTime } from '../../writes/mergePatch';
import { patchRows } from '../../writes/patchRows';
import { resolveCategoryId, warnAboutDuplicateBarcode } from './itemChecks';
import { recordPriceChanges, type NewPriceChange } from './priceHistory';
import { getItemRow } from './queries';

function auditItemChanges(context: TenantWriteContext, previousItem: ItemRow, item: ItemRow): void {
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
function redactCostConflicts(context: TenantWriteContext): void {
  for (const event of context.auditEvents) {
    if (event.details?.field === 'cost') event.details = { table: 'items', field: 'cost' };
  }
}

/** Merges and audits `patch`. `priceChanges` holds the new price, if there is one. */
function mergeItemPatch(
  context: TenantWriteContext,
  item: ItemRow,
  patch: UpdateItemInput,
): { changes: Partial<ItemRow>; priceChanges: NewPriceChange[] } {
  const changes = mergePatch(context, 'items', item, patch);
  const changedItem = { ...item, ...changes };
  auditItemChanges(context, item, changedItem);

  const { price } = changedItem;
  const at = resolveEditTime(context, patch.edited_at);
  return { changes, priceChanges: price === item.price ? [] : [{ item_id: item.id, price, at }] };
}

/** The batch form of `updateItem`. It checks no permission and adds no warnings. */
export async function updateItems(
  context: TenantWriteContext,
  patches: readonly (UpdateItemInput & { id: string })[],
): Promise<void> {
  const allPriceChanges: NewPriceChange[] = [];

  await patchRows(context, items, patches, (_context, item, patch) => {
    const { changes, priceChanges } = mergeItemPatch(context, item, patch);
    allPriceChanges.push(...priceChanges);
    return changes;
  });
  redactCostConflicts(context);
  await recordPriceChanges(context, allPriceChanges);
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
  const { changes, priceChanges } = mergeItemPatch(context, item, patch);
  redactCostConflicts(context);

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
  await recordPriceChanges(context, priceChanges);
  return id;
}
