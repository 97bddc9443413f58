import type { Item } from '@domkrat/core/stock/schemas';
import { and, not } from 'drizzle-orm';
import type { EmployeeContext, TenantContext } from '../../context';
import { matchRows } from '../../database/conditions';
import { getRowById, listRowsByIds } from '../../database/rowsById';
import { categories, items, type CategoryRow, type ItemRow } from '../../database/schema/stock';
import { redactCost } from './redactCost';

/** The row includes `cost`, so it must not be sent to an employee as it is. */
export function getItemRow(context: TenantContext, id: string): Promise<ItemRow> {
  return getRowById(context, items, id);
}

export async function listItemsByIds(context: EmployeeContext, ids: string[]): Promise<Item[]> {
  const rows = await listRowsByIds(context, items, ids);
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

export function getCategory(context: TenantContext, id: string): Promise<CategoryRow> {
  return getRowById(context, categories, id);
}
