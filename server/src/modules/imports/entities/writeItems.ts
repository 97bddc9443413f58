import { randomUUID } from 'node:crypto';
import { and, not } from 'drizzle-orm';
import { compact, omit, uniqBy } from 'es-toolkit';
import type { TenantWriteContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { insertRows } from '../../../database/insertRows';
import { categories, items, priceChanges } from '../../../database/schema/stock';
import { insertItemsWithOpeningStock } from '../../stock/insertItemsWithOpeningStock';
import { recordStockMovements, type StockMovementInput } from '../../stock/recordStockMovements';
import type { ItemWrite } from './createItemPlanner';
import { normalizeKey } from './recordMatching';
import { listItemIdsWithMovements } from './storedRecords';
import { updateRows } from './updateRows';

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
  await insertRows(context, categories, newCategories);

  newCategories.forEach(({ id, name }) => idsByKey.set(normalizeKey(name), id));
  return idsByKey;
}

/** An item can get its first movement between the planning and this batch. */
async function postOpeningStock(
  context: TenantWriteContext,
  movements: StockMovementInput[],
): Promise<void> {
  const itemIds = movements.filter(({ qty }) => qty !== 0).map(({ item_id }) => item_id);
  const itemIdsWithMovements = await listItemIdsWithMovements(context, itemIds);

  await recordStockMovements(
    context,
    movements.filter(({ item_id }) => !itemIdsWithMovements.has(item_id)),
  );
}

export async function writeItems(context: TenantWriteContext, writes: ItemWrite[]): Promise<void> {
  const at = context.now;
  const categoryIds = await ensureCategories(
    context,
    compact(writes.map(({ changes }) => changes.category)),
  );

  const newRows = [];
  const patches = [];
  const priceRows = [];
  const movements: StockMovementInput[] = [];
  for (const { id, changes, newItem } of writes) {
    const category_id = categoryIds.get(normalizeKey(changes.category ?? '')) ?? null;

    if (newItem) {
      newRows.push({ category_id, ...omit(newItem, ['category']) });
    } else {
      const { qty = 0 } = changes;
      patches.push({
        id,
        changes: { ...omit(changes, ['category', 'qty']), ...(category_id && { category_id }) },
      });
      movements.push({
        item_id: id,
        type: 'adjust',
        source: 'opening_stock',
        ref_id: null,
        qty,
        at,
      });
    }
    if (changes.price !== undefined) {
      priceRows.push({ item_id: id, price: changes.price, created_by: context.employee?.id, at });
    }
  }

  await insertItemsWithOpeningStock(context, newRows);
  await updateRows(context, items, patches);
  await insertRows(context, priceChanges, priceRows);
  await postOpeningStock(context, movements);
}
