import { and, eq, gt } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { OLDEST_DEBT_FIRST, ORDER_AMOUNT_DUE } from '../../database/orderConditions';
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

/** Returns the client's closed orders that have an amount due, oldest first. */
export function listDebtOrderRows(
  context: TenantContext,
  clientId: string,
): Promise<WorkOrderRow[]> {
  return context.database
    .select()
    .from(workOrders)
    .where(
      and(
        matchTenant(context, workOrders),
        eq(workOrders.client_id, clientId),
        eq(workOrders.status, 'closed'),
        gt(ORDER_AMOUNT_DUE, 0),
      ),
    )
    .orderBy(...OLDEST_DEBT_FIRST);
}
