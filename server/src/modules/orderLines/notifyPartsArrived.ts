import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import { and, inArray } from 'drizzle-orm';
import { compact, intersection } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { matchAny, matchReference, matchRows, matchTenant } from '../../database/conditions';
import { vehicles } from '../../database/schema/clients';
import { orderLines, workOrders } from '../../database/schema/orders';
import { notifyEmployees } from '../notifications/notifyEmployees';

/** Notifies the mechanics and the advisor of each active order that no longer awaits a part. */
export async function notifyPartsArrived(
  context: TenantWriteContext,
  coveredOrderIds: readonly string[],
): Promise<void> {
  const awaitingOrderIds = context.receiptCorrection?.awaitingOrderIds ?? coveredOrderIds;
  const orderIds = intersection(coveredOrderIds, awaitingOrderIds);
  if (orderIds.length === 0) {
    return;
  }

  const orders = await context.database
    .select({ order: workOrders, vehicle: vehicles })
    .from(workOrders)
    .leftJoin(vehicles, matchReference(workOrders, workOrders.vehicle_id, vehicles))
    .where(
      and(matchRows(context, workOrders, orderIds), inArray(workOrders.status, ['open', 'ready'])),
    );
  const allLines = await context.database
    .select()
    .from(orderLines)
    .where(and(matchTenant(context, orderLines), matchAny(orderLines.order_id, orderIds)));

  for (const { order, vehicle } of orders) {
    const lines = allLines.filter((line) => line.order_id === order.id);
    if (lines.some((line) => line.shortfall_qty > 0)) continue;

    const advisorId = order.advisor_id ?? order.created_by;
    await notifyEmployees(context, [...listOrderMechanicIds({ ...order, lines }), advisorId], {
      kind: 'parts_arrived',
      title: `Все запчасти пришли: заказ № ${order.number}`,
      body: vehicle
        ? compact([vehicle.make, vehicle.model, vehicle.plate]).join(' ')
        : 'Без автомобиля',
      screen_path: `order/${order.id}`,
    });
  }
}
