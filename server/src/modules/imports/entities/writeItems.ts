import { randomUUID } from 'node:crypto';
import { and, not } from 'drizzle-orm';
import { compact, omit, uniqBy } from 'es-toolkit';
import type { TenantWriteContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { categories } from '../../../database/schema/stock';
import { createCategories } from '../../stock/categoryWrites';
import { buildOpeningMovement, createItems } from '../../stock/createItem';
import { recordStockMovements } from '../../stock/recordStockMovements';
import { updateItems } from '../../stock/updateItem';
import type { ItemValues } from './readItemRow';
import { normalizeKey } from './recordMatching';
import { buildUpdateInputs, type RowPatch } from './rowPatches';
import { listItemIdsWithMovements, type StoredItem } from './storedRecords';

/** `changes.qty` is the opening stock. `newItem` is set when the item does not exist yet. */
export interface ItemWrite extends RowPatch<Partial<ItemValues>> {
  newItem?: StoredItem;
}

/** Creates the categories that are missing. Returns the ids of all by their normalised names. */
async function ensureCategories(
  context: TenantWriteContext,
  names: string[],
): Promise<Map<string, string>> {
  const storedCategories = await context.database
    .select({ id: categories.id, name: categories.name })
    .from(categories)
    .where(and(matchTenant(context, categories), not(categories.archived)));
  const idsByKey = new Map(storedCategories.map(({ id, name }) => [normalizeKey(name), id]));

  const newCategories = uniqBy(names, (name) => normalizeKey(name))
    .filter((name) => !idsByKey.has(normalizeKey(name)))
    .map((name) => ({ id: randomUUID(), name }));
  await createCategories(context, newCategories);

  newCategories.forEach(({ id, name }) => idsByKey.set(normalizeKey(name), id));
  return idsByKey;
}

/** An item can get its first movement between the planning and this batch. */
async function postOpeningStock(context: TenantWriteContext, writes: ItemWrite[]): Promise<void> {
  const movements = writes.flatMap(({ id, changes: { qty } }) =>
    qty ? buildOpeningMovement(id, qty, context.now) : [],
  );
  if (movements.length === 0) {
    return;
  }

  const itemIds = movements.map(({ item_id }) => item_id);
  const itemIdsWithMovements = await listItemIdsWithMovements(context, itemIds);

  await recordStockMovements(
    context,
    movements.filter(({ item_id }) => !itemIdsWithMovements.has(item_id)),
  );
}

export async function writeItems(context: TenantWriteContext, writes: ItemWrite[]): Promise<void> {
  const categoryIds = await ensureCategories(
    context,
    compact(writes.map(({ changes }) => changes.category)),
  );

  const newItems = [];
  const patches = [];
  for (const { id, changes, newItem } of writes) {
    const category_id = categoryIds.get(normalizeKey(changes.category ?? ''));

    if (newItem) {
      newItems.push({ ...newItem, category_id, opening_qty: newItem.qty });
    } else {
      patches.push({
        id,
        changes: { ...omit(changes, ['category', 'qty']), ...(category_id && { category_id }) },
      });
    }
  }

  await createItems(context, newItems);
  await updateItems(context, buildUpdateInputs(patches));
  await postOpeningStock(
    context,
    writes.filter(({ newItem }) => !newItem),
  );
}
