import { subtractQuantity, sumQuantities } from '@domkrat/core/common/quantity';
import { MAX_SUPPLY_LINE_COUNT, type SupplyLine } from '@domkrat/core/suppliers/schemas';
import { listOutstandingLines } from '@domkrat/core/suppliers/supplierRules';
import { and, eq, gt, lt, not, or } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { EmployeeContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { items } from '../../database/schema/stock';
import { supplierOrders } from '../../database/schema/suppliers';

/** Returns the lines that bring each item up to its minimum, less what sent orders will deliver. */
export async function listReorderLines(context: EmployeeContext): Promise<SupplyLine[]> {
  const sentOrders = await context.database
    .select({ lines: supplierOrders.lines })
    .from(supplierOrders)
    .where(
      and(
        matchTenant(context, supplierOrders),
        eq(supplierOrders.status, 'sent'),
        not(supplierOrders.archived),
      ),
    );
  const sentLinesByItemId = groupBy(
    sentOrders.flatMap((order) => order.lines),
    (line) => line.item_id,
  );

  const lowStockItems = await context.database
    .select({ id: items.id, qty: items.qty, min_qty: items.min_qty, cost: items.cost })
    .from(items)
    .where(
      and(
        matchTenant(context, items),
        not(items.archived),
        lt(items.qty, items.min_qty),
        // A part for one order is ordered with its order line.
        or(not(items.is_made_to_order), gt(items.min_qty, 0)),
      ),
    )
    .orderBy(items.name)
    // Only an item of a sent order can be filtered out below.
    .limit(MAX_SUPPLY_LINE_COUNT + Object.keys(sentLinesByItemId).length);

  const lines = lowStockItems.map((item) => {
    const outstandingLines = listOutstandingLines({ lines: sentLinesByItemId[item.id] ?? [] });
    const outstandingQuantities = outstandingLines.map(({ qty }) => qty);
    return {
      item_id: item.id,
      qty: subtractQuantity(item.min_qty, sumQuantities([item.qty, ...outstandingQuantities])),
      price: item.cost,
    };
  });
  return lines.filter(({ qty }) => qty > 0).slice(0, MAX_SUPPLY_LINE_COUNT);
}
