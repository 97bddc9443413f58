import type { Item } from '@domkrat/core/stock/schemas';
import { and, not } from 'drizzle-orm';
import type { EmployeeContext, TenantContext } from '../../context';
import { matchRows } from '../../database/conditions';
import { defineRowsByIdQuery } from '../../database/defineRowsByIdQuery';
import { categories, items, type CategoryRow, type ItemRow } from '../../database/schema/stock';
import { NotFoundError } from '../../errors';
import { redactCost } from './redactCost';

/** The rows include `cost`, so they must not be sent to an employee as they are. */
export const listItemRowsByIds = defineRowsByIdQuery(items);

export async function getItemRow(context: TenantContext, id: string): Promise<ItemRow> {
  const [item] = await listItemRowsByIds(context, [id]);

  if (!item) {
    throw new NotFoundError('Item', id);
  }
  return item;
}

export async function listItemsByIds(context: EmployeeContext, ids: string[]): Promise<Item[]> {
  const rows = await listItemRowsByIds(context, ids);
  return rows.map((row) => redactCost(context, row));
}

export async function getItem(context: EmployeeContext, id: string): Promise<Item> {
  return redactCost(context, await getItemRow(context, id));
}

export function listActiveCategoriesByIds(
  context: TenantContext,
  ids: string[],
): Promise<CategoryRow[]> {
  return context.database
    .select()
    .from(categories)
    .where(and(matchRows(context, categories, ids), not(categories.archived)));
}

export async function getCategory(context: TenantContext, id: string): Promise<CategoryRow> {
  const [category] = await context.database
    .select()
    .from(categories)
    .where(matchRows(context, categories, [id]));

  if (!category) {
    throw new NotFoundError('Category', id);
  }
  return category;
}
