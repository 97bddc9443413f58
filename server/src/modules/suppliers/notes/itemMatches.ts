import { buildSearchKey } from '@domkrat/core/common/search';
import type { GoodsReceiptInput, SupplierEntryLine } from '@domkrat/core/suppliers/schemas';
import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { matchAny, matchReference, matchTenant } from '../../../database/conditions';
import { items } from '../../../database/schema/stock';
import {
  supplierItemMatches,
  type SupplierItemMatchRow,
} from '../../../database/schema/supplierItemMatches';

type PrintedText = Pick<SupplierEntryLine, 'name' | 'sku'>;

function buildMatchKeys({
  sku,
  name,
}: PrintedText): Pick<SupplierItemMatchRow, 'sku_key' | 'name_key'> {
  return { sku_key: buildSearchKey([sku]), name_key: buildSearchKey([name]) };
}

/** Returns the supplier's matches with the articles of `lines`, except those of archived items. */
export function listItemMatches(
  context: TenantContext,
  supplierId: string,
  lines: readonly PrintedText[],
): Promise<SupplierItemMatchRow[]> {
  const skuKeys = lines.map((line) => buildMatchKeys(line).sku_key);

  return context.database
    .select(getTableColumns(supplierItemMatches))
    .from(supplierItemMatches)
    .innerJoin(items, matchReference(supplierItemMatches, supplierItemMatches.item_id, items))
    .where(
      and(
        matchTenant(context, supplierItemMatches),
        eq(supplierItemMatches.supplier_id, supplierId),
        matchAny(supplierItemMatches.sku_key, skuKeys),
        not(items.archived),
      ),
    );
}

export async function saveItemMatches(
  context: TenantWriteContext,
  supplierId: string,
  lines: GoodsReceiptInput['lines'],
): Promise<void> {
  const rows = lines
    .map((line) => ({
      ...buildMatchKeys(line),
      org_id: context.organisation.id,
      supplier_id: supplierId,
      item_id: line.item_id,
      pack_size: line.pack_size,
    }))
    .filter((row) => row.sku_key || row.name_key);
  if (rows.length === 0) {
    return;
  }

  const { org_id, supplier_id, sku_key, name_key, item_id, pack_size } = supplierItemMatches;
  await context.database
    .insert(supplierItemMatches)
    .values(uniqBy(rows, (row) => `${row.sku_key} ${row.name_key}`))
    .onConflictDoUpdate({
      target: [org_id, supplier_id, sku_key, name_key],
      set: {
        item_id: sql`excluded.item_id`,
        // A correction sends no pack size, and keeps that of the same item.
        pack_size: sql`coalesce(
          excluded.pack_size,
          case when ${item_id} = excluded.item_id then ${pack_size} end
        )`,
      },
    });
}
