import { allocateSentOrders } from '@domkrat/core/suppliers/supplyAllocation';
import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import isMatch from 'es-toolkit/compat/isMatch';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchAny, matchReference, matchTenant } from '../../database/conditions';
import { orderLines, workOrders } from '../../database/schema/orders';
import { supplierOrders, type SupplierOrderRow } from '../../database/schema/suppliers';
import { saveManyLineChanges } from './lineWrites';

/** Returns the sent supplier orders that list any of `itemIds`. */
function listSentSupplierOrders(
  context: TenantContext,
  itemIds: readonly string[],
): Promise<SupplierOrderRow[]> {
  const patterns = itemIds.map((item_id) => JSON.stringify([{ item_id }]));

  return context.database
    .select()
    .from(supplierOrders)
    .where(
      and(
        matchTenant(context, supplierOrders),
        eq(supplierOrders.status, 'sent'),
        not(supplierOrders.archived),
        sql`${supplierOrders.lines} @> any(${sql.param(patterns)}::jsonb[])`,
      ),
    )
    .orderBy(supplierOrders.number);
}

/** Call it after a change of a shortfall or of a supplier order of `itemIds`. */
export async function refreshLineSupply(
  context: TenantWriteContext,
  itemIds: readonly string[],
): Promise<void> {
  if (itemIds.length === 0) {
    return;
  }

  const lines = await context.database
    .select(
      pick(getTableColumns(orderLines), [
        'id',
        'item_id',
        'shortfall_qty',
        'ordered_qty',
        'expected_at',
        'supplier_order_id',
      ]),
    )
    .from(orderLines)
    .innerJoin(workOrders, matchReference(orderLines, orderLines.order_id, workOrders))
    .where(
      and(
        matchTenant(context, orderLines),
        matchAny(orderLines.item_id, itemIds),
        sql`(${orderLines.shortfall_qty} > 0 or ${orderLines.ordered_qty} > 0)`,
      ),
    )
    // A vehicle that is still in the shop comes before one that was handed over.
    .orderBy(eq(workOrders.status, 'closed'), orderLines.sequence);
  if (lines.length === 0) {
    return;
  }

  const changedLines = allocateSentOrders(
    lines,
    await listSentSupplierOrders(context, itemIds),
  ).filter(({ line, supply }) => !isMatch(line, supply));
  await saveManyLineChanges(
    context,
    Object.fromEntries(changedLines.map(({ line, supply }) => [line.id, supply])),
  );
}
