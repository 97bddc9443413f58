import { divideAmount } from '@domkrat/core/common/money';
import type { StockLot } from '@domkrat/core/stock/lots/schemas';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { matchReference, matchTenant } from '../../../database/conditions';
import { stockLots } from '../../../database/schema/stockLots';
import { supplierEntries, suppliers } from '../../../database/schema/suppliers';
import { getItemRow } from '../queries';

/** Returns the item's lots on hand in the order in which they will be used. */
export async function listLots(context: TenantContext, itemId: string): Promise<StockLot[]> {
  const item = await getItemRow(context, itemId);

  const rows = await context.database
    .select({ ...getTableColumns(stockLots), supplier_name: suppliers.name })
    .from(stockLots)
    .leftJoin(supplierEntries, matchReference(stockLots, stockLots.ref_id, supplierEntries))
    .leftJoin(suppliers, matchReference(supplierEntries, supplierEntries.supplier_id, suppliers))
    .where(
      and(
        matchTenant(context, stockLots),
        eq(stockLots.item_id, item.id),
        sql`${stockLots.remaining_qty} > 0`,
      ),
    )
    .orderBy(stockLots.number);

  return rows.map((lot) => ({ ...lot, cost: divideAmount(lot.value, lot.qty) }));
}
