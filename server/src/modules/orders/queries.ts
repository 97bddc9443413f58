import { and, eq, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { definePreparedQuery } from '../../database/connection';
import {
  orderLines,
  workOrders,
  type OrderLineRow,
  type WorkOrderRow,
} from '../../database/schema/orders';
import { NotFoundError } from '../../errors';

const prepareOrderSelect = definePreparedQuery((database) =>
  database
    .select()
    .from(workOrders)
    .where(
      and(
        eq(workOrders.org_id, sql.placeholder('orgId')),
        eq(workOrders.id, sql.placeholder('id')),
      ),
    )
    .prepare('select_order_row'),
);

const prepareLineSelect = definePreparedQuery((database) =>
  database
    .select()
    .from(orderLines)
    .where(
      and(
        eq(orderLines.org_id, sql.placeholder('orgId')),
        eq(orderLines.order_id, sql.placeholder('orderId')),
      ),
    )
    .orderBy(orderLines.sequence)
    .prepare('select_order_line_rows'),
);

export async function getOrderRow(context: TenantContext, id: string): Promise<WorkOrderRow> {
  const [order] = await prepareOrderSelect(context.database).execute({
    orgId: context.organisation.id,
    id,
  });

  if (!order) {
    throw new NotFoundError('Order', id);
  }
  return order;
}

/** Returns the lines in the order in which they were added. */
export function listOrderLineRows(
  context: TenantContext,
  orderId: string,
): Promise<OrderLineRow[]> {
  return prepareLineSelect(context.database).execute({ orgId: context.organisation.id, orderId });
}
