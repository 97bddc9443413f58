import type { UnfittedPart } from '@domkrat/core/parts/schemas';
import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { TenantContext, WriteContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { orderLines, workOrders } from '../../database/schema/orders';
import { items } from '../../database/schema/stock';
import { stockLots } from '../../database/schema/stockLots';
import { supplierEntries } from '../../database/schema/suppliers';
import { changeItemStocks } from '../stock/lots/changeCosts';
import { getItemRow } from '../stock/queries';

const MAX_PART_COUNT = 200;

/** Lists the lots on hand whose line is deleted or cancelled, and any rest of a made-to-order part. */
export function listUnfittedParts(context: TenantContext): Promise<UnfittedPart[]> {
  return context.database
    .select({
      id: stockLots.id,
      item_id: stockLots.item_id,
      qty: stockLots.remaining_qty,
      value: stockLots.remaining_value,
      supplier_id: supplierEntries.supplier_id,
      goods_receipt_line_id: stockLots.origin_id,
      received_at: stockLots.at,
    })
    .from(stockLots)
    .innerJoin(supplierEntries, matchReference(stockLots, stockLots.ref_id, supplierEntries))
    .innerJoin(items, matchReference(stockLots, stockLots.item_id, items))
    .leftJoin(orderLines, matchReference(stockLots, stockLots.order_line_id, orderLines))
    .leftJoin(workOrders, matchReference(orderLines, orderLines.order_id, workOrders))
    .where(
      and(
        matchTenant(context, stockLots),
        sql`${stockLots.remaining_qty} > 0`,
        isNotNull(stockLots.order_line_id),
        or(isNull(orderLines.id), eq(workOrders.status, 'cancelled'), items.is_made_to_order),
      ),
    )
    .orderBy(stockLots.at)
    .limit(MAX_PART_COUNT);
}

/** Detaches the lot from its order line. A repeated call changes nothing. */
export async function keepUnfittedPart(context: WriteContext, lotId: string): Promise<string> {
  const { item_id, number, order_line_id, remaining_qty } = await getRowById(
    context,
    stockLots,
    lotId,
  );
  if (!order_line_id || remaining_qty === 0) {
    return lotId;
  }

  await changeItemStocks(context, [item_id], (stock) => ({
    ...stock,
    lots: stock.lots.map((lot) => (lot.number === number ? { ...lot, order_line_id: null } : lot)),
  }));

  const { name } = await getItemRow(context, item_id);
  context.auditEvents.push({ action: 'stock.part_kept', entity_id: item_id, details: { name } });
  return lotId;
}
