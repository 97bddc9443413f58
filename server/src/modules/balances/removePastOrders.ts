import { getLocalDate } from '@domkrat/core/common/localTime';
import { and, eq, isNotNull, max, ne, or } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { matchAny, matchTenant } from '../../database/conditions';
import { requireClientId } from '../../database/requireClientId';
import { workOrders, type WorkOrderRow } from '../../database/schema/orders';
import { revertPastVisits } from '../clients/clientWrites';
import { refreshDueServices } from '../dueServices/dueServiceWrites';
import { cancelPastOrders } from '../orders/orderWrites';

async function revertVisits(context: TenantWriteContext, orders: WorkOrderRow[]): Promise<void> {
  const { time_zone } = context.organisation;
  const ordersByClientId = groupBy(orders, (order) => requireClientId(order));
  const remainingVisits = await context.database
    .select({ clientId: workOrders.client_id, closedAt: max(workOrders.closed_at) })
    .from(workOrders)
    .where(
      and(
        matchTenant(context, workOrders),
        matchAny(workOrders.client_id, Object.keys(ordersByClientId)),
        eq(workOrders.status, 'closed'),
        // An opening debt is not a visit.
        or(ne(workOrders.kind, 'imported'), isNotNull(workOrders.import_key)),
      ),
    )
    .groupBy(workOrders.client_id);
  const remainingDates = new Map(
    remainingVisits.map(({ clientId, closedAt }) => [
      clientId,
      closedAt && getLocalDate(closedAt, time_zone),
    ]),
  );

  await revertPastVisits(
    context,
    Object.entries(ordersByClientId).map(([id, clientOrders]) => ({
      id,
      removedDates: clientOrders.map((order) => getLocalDate(order.created_at, time_zone)),
      remainingDate: remainingDates.get(id) ?? null,
    })),
  );
}

/** Cancels imported history. The clients and vehicles that its import created remain. */
export async function removePastOrders(
  context: TenantWriteContext,
  importKeys: readonly string[],
  reason: string,
): Promise<void> {
  const orders = await cancelPastOrders(context, importKeys, reason);
  await revertVisits(context, orders);
  await refreshDueServices(
    context,
    orders.map((order) => order.vehicle_id),
  );

  context.auditEvents.push({
    action: 'past_orders.removed',
    entity_id: context.organisation.id,
    order_id: orders.length === 1 ? orders[0]?.id : undefined,
    details: { order_count: orders.length, reason },
  });
}
