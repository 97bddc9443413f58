import { randomUUID } from 'node:crypto';
import type { CreateCategoryInput } from '@domkrat/core/stock/schemas';
import { and, eq, ne, not } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { insertRows } from '../../database/insertRows';
import { categories, items, type CategoryRow } from '../../database/schema/stock';
import { ConflictError } from '../../errors';
import { getCategory } from './queries';

async function assertNameAvailable(
  context: TenantWriteContext,
  id: string,
  name: string,
): Promise<void> {
  const otherCategories = await context.database
    .select({ name: categories.name })
    .from(categories)
    .where(and(matchTenant(context, categories), ne(categories.id, id), not(categories.archived)));

  // PostgreSQL's lower() leaves Cyrillic unchanged in a database with the C locale.
  if (otherCategories.some((category) => category.name.toLowerCase() === name.toLowerCase())) {
    throw new ConflictError('duplicate_category', `A category named ${name} exists`, { name });
  }
}

/** The batch form of `createCategory`. The caller checks that the names are available. */
export function createCategories(
  context: TenantWriteContext,
  rows: readonly Pick<CategoryRow, 'id' | 'name'>[],
): Promise<void> {
  return insertRows(context, categories, rows);
}

export async function createCategory(
  context: TenantWriteContext,
  { id = randomUUID(), name }: CreateCategoryInput,
): Promise<string> {
  await assertNameAvailable(context, id, name);

  await createCategories(context, [{ id, name }]);
  return id;
}

export async function renameCategory(
  context: TenantWriteContext,
  id: string,
  name: string,
): Promise<string> {
  const category = await getCategory(context, id);
  await assertNameAvailable(context, category.id, name);

  await context.database
    .update(categories)
    .set({ name })
    .where(matchRow(context, categories, id));
  return id;
}

/** The category's items stay, without a category. */
export async function deleteCategory(context: TenantWriteContext, id: string): Promise<string> {
  const { name } = await getCategory(context, id);

  await context.database
    .update(items)
    .set({ category_id: null })
    .where(and(matchTenant(context, items), eq(items.category_id, id)));
  await context.database
    .update(categories)
    .set({ archived: true })
    .where(matchRow(context, categories, id));

  context.auditEvents.push({ action: 'category.deleted', entity_id: id, details: { name } });
  return id;
}
