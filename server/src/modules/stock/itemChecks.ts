import { and, eq, ne, not, sql, type SQL } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { items, selectSkuKey } from '../../database/schema/stock';
import { suppliers } from '../../database/schema/suppliers';
import { getCategory } from './queries';

async function warnAboutDuplicate(
  context: TenantWriteContext,
  itemId: string,
  code: 'duplicate_barcode' | 'duplicate_sku',
  condition: SQL,
): Promise<void> {
  const [duplicate] = await context.database
    .select({ item_id: items.id, name: items.name })
    .from(items)
    .where(and(matchTenant(context, items), condition, ne(items.id, itemId), not(items.archived)))
    .limit(1);

  if (duplicate) {
    context.warnings.push({ code, details: duplicate });
  }
}

/** Warns when another item has the same `barcode`, or the same `sku` in any case and punctuation. */
export async function warnAboutDuplicateCodes(
  context: TenantWriteContext,
  itemId: string,
  { barcode, sku }: { barcode?: string; sku?: string },
): Promise<void> {
  if (barcode) {
    await warnAboutDuplicate(context, itemId, 'duplicate_barcode', eq(items.barcode, barcode));
  }
  if (sku) {
    const hasSameSku = sql`${items.sku} <> '' and ${selectSkuKey(items.sku)} = ${selectSkuKey(sku)}`;
    await warnAboutDuplicate(context, itemId, 'duplicate_sku', hasSameSku);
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

export async function assertSupplierExists(
  context: TenantWriteContext,
  supplierId: string | null | undefined,
): Promise<void> {
  if (supplierId) {
    await getRowById(context, suppliers, supplierId);
  }
}
