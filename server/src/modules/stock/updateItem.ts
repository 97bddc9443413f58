import type { UpdateItemInput } from '@domkrat/core/stock/schemas';
import { assertPermission, type TenantWriteContext, type WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { items, type ItemRow } from '../../database/schema/stock';
import { mergePatch } from '../../writes/mergePatch';
import { patchRows } from '../../writes/patchRows';
import { assertSupplierExists, resolveCategoryId, warnAboutDuplicateCodes } from './itemChecks';
import { editItemCost, enterItemCosts } from './lots/changeCosts';
import { recordPriceChanges, type NewPriceChange } from './priceHistory';
import { getItemRow } from './queries';
import { redactCostConflicts } from './redactCost';
import { resolveStockTime } from './stockTime';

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
  if (item.cost !== previousItem.cost || item.is_cost_unknown !== previousItem.is_cost_unknown) {
    addEvent('item.cost_corrected');
  }
  if (item.promo_pct !== previousItem.promo_pct) addEvent('item.promo_changed');
  if (previousItem.is_marked && !item.is_marked) addEvent('item.unmarked');
  if (item.archived !== previousItem.archived) {
    addEvent(item.archived ? 'item.archived' : 'item.restored');
  }
}

interface MergedPatch {
  /** Without the cost, which only the lots may change. */
  changes: Partial<ItemRow>;
  /** Holds the new price, if there is one. */
  priceChanges: NewPriceChange[];
  newCost?: number;
}

/** Merges and audits `patch`. */
function mergeItemPatch(
  context: TenantWriteContext,
  item: ItemRow,
  patch: UpdateItemInput,
): MergedPatch {
  const { cost, ...changes } = mergePatch(context, 'items', item, patch);
  const isCostChanged = cost !== undefined && (cost !== item.cost || item.is_cost_unknown);
  const changedItem = {
    ...item,
    ...changes,
    ...(isCostChanged && { cost, is_cost_unknown: false }),
  };
  auditItemChanges(context, item, changedItem);

  const { price } = changedItem;
  const at = resolveStockTime(context, patch.edited_at);
  return {
    changes,
    newCost: isCostChanged ? cost : undefined,
    priceChanges: price === item.price ? [] : [{ item_id: item.id, price, at }],
  };
}

/** The batch form of `updateItem`: no permission checks, warnings or revaluation of received lots. */
export async function updateItems(
  context: TenantWriteContext,
  patches: readonly (UpdateItemInput & { id: string })[],
): Promise<void> {
  const allPriceChanges: NewPriceChange[] = [];
  const costsByItemId = new Map<string, number>();

  await patchRows(context, items, patches, (_context, item, patch) => {
    const { changes, priceChanges, newCost } = mergeItemPatch(context, item, patch);
    allPriceChanges.push(...priceChanges);
    if (newCost !== undefined) costsByItemId.set(item.id, newCost);
    return changes;
  });
  redactCostConflicts(context);
  await recordPriceChanges(context, allPriceChanges);
  await enterItemCosts(context, costsByItemId);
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
  const { changes, priceChanges, newCost } = mergeItemPatch(context, item, patch);
  redactCostConflicts(context);

  await assertSupplierExists(context, changes.supplier_id);
  await warnAboutDuplicateCodes(context, id, changes);
  if (changes.category_id) {
    changes.category_id = await resolveCategoryId(context, changes.category_id);
  }

  await context.database
    .update(items)
    .set(changes)
    .where(matchRow(context, items, id));
  await recordPriceChanges(context, priceChanges);
  if (newCost !== undefined) {
    await editItemCost(context, id, newCost);
  }
  return id;
}
