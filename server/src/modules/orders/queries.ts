import { and, eq } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import {
  orderLines,
  workOrders,
  type OrderLineRow,
  type WorkOrderRow,
} from '../../database/schema/orders';

export function getOrderRow(context: TenantContext, id: string): Promise<WorkOrderRow> {
  return getRowById(context, workOrders, id);
}

/** Returns the lines in the order in which they were added. */
export function listOrderLineRows(
  context: TenantContext,
  orderId: string,
): Promise<OrderLineRow[]> {
  return context.database
    .select()
    .from(orderLines)
    .where(and(matchTenant(context, orderLines), eq(orderLines.order_id, orderId)))
    .orderBy(orderLines.sequence);
}
