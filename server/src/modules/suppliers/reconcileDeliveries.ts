import { listOutstandingLines } from '@domkrat/core/suppliers/supplierRules';
import { allocateDeliveries } from '@domkrat/core/suppliers/supplyAllocation';
import { and, eq } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { supplierEntries, supplierOrders } from '../../database/schema/suppliers';
import { refreshLineSupply } from '../orderLines/refreshLineSupply';
import { listDeliveredLines } from './orderDeliveries';
import { effectiveEntryCondition, matchOrderDelivery } from './queries';

/** Derives an order's received quantities, `invoice_no` and status from its goods receipts. */
export async function reconcileDeliveries(
  context: TenantWriteContext,
  orderId: string,
): Promise<void> {
  const orderCondition = matchRow(context, supplierOrders, orderId);
  const [order] = await context.database.select().from(supplierOrders).where(orderCondition);
  if (!order || order.archived) {
    return;
  }

  const deliveries = await context.database
    .select()
    .from(supplierEntries)
    .where(
      and(
        matchTenant(context, supplierEntries),
        eq(supplierEntries.supplier_id, order.supplier_id),
        matchOrderDelivery(orderId),
        effectiveEntryCondition,
      ),
    )
    .orderBy(supplierEntries.sequence);

  const deliveredLines = deliveries.flatMap((delivery) => listDeliveredLines(delivery, orderId));
  const lines = allocateDeliveries(order.lines, deliveredLines);

  const isClosedByHand = order.status === 'received' && listOutstandingLines(order).length > 0;
  const isComplete = listOutstandingLines({ lines }).length === 0;

  await context.database
    .update(supplierOrders)
    .set({
      lines,
      status: isClosedByHand || isComplete ? 'received' : 'sent',
      invoice_no: uniq(compact(deliveries.map((delivery) => delivery.invoice_no))).join(', '),
    })
    .where(orderCondition);
  await refreshLineSupply(
    context,
    lines.map((line) => line.item_id),
  );
}
