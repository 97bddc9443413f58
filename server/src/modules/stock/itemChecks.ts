import { and, eq, ne, not } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { items } from '../../database/schema/stock';
import { getCategory } from './queries';

export async function warnAboutDuplicateBarcode(
  context: TenantWriteContext,
  itemId: string,
  barcode: string,
): Promise<void> {
  const [duplicate] = await context.database
    .select({ item_id: items.id, name: items.name })
    .from(items)
    .where(
      and(
        matchTenant(context, items),
        eq(items.barcode, barcode),
        ne(items.id, itemId),
        not(items.archived),
      ),
    )
    .limit(1);

  if (duplicate) {
    context.warnings.push({ code: 'duplicate_barcode', details: duplicate });
  }
}

/** Returns null with a warning for a deleted category, so that an offline edit is still saved. */
export async function resolveCategoryId(
  context: TenantWriteContext,
  categoryId: string,
): Promise<string | null> {
  const category = await getCategory(context, categoryId);

  if (category.archived) {
    context.warnings.push({ code: 'category_deleted', details: { name: category.name } });
    return null;
  }
  return categoryId;
}
