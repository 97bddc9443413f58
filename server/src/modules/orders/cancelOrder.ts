import type { WriteContext } from '../../context';
import { ConflictError } from '../../errors';
import { refreshDueServices } from '../dueServices/dueServiceWrites';
import { cancelFutureBookings } from '../schedule/releaseOrderBookings';
import { releaseOrderBalance } from './orderBalance';
import { assertOrderUnfinished } from './orderChecks';
import { postLineChange } from './orderEffects';
import { saveOrderChanges } from './orderWrites';
import { getOrderRow, listOrderLineRows } from './queries';
import { returnToAdvance } from './transferAllocations';

/** Returns the order's stock, points and transfers, closes its plan and cancels its future bookings. */
export async function cancelOrder(
  context: WriteContext,
  id: string,
  reason: string,
): Promise<string> {
  const order = await getOrderRow(context, id);
  assertOrderUnfinished(order);
  const paid = order.paid - (await returnToAdvance(context, order, order.paid));
  if (paid !== 0) {
    throw new ConflictError(
      'order_has_payments',
      `Order ${id} has ${paid} paid at the till, expected 0`,
      { paid },
    );
  }

  await saveOrderChanges(context, id, {
    status: 'cancelled',
    column_id: null,
    cancellation_reason: reason,
    closed_at: context.now,
  });
  context.auditEvents.push({
    action: 'order.cancelled',
    entity_id: id,
    order_id: id,
    details: { number: order.number, total: order.total, reason },
  });

  if (order.status !== 'draft') {
    const previousLines = await listOrderLineRows(context, id);
    await postLineChange(context, order, { previousLines, nextLines: [] });
  }
  await releaseOrderBalance(context, order);
  await cancelFutureBookings(context, id);
  await refreshDueServices(context, [order.vehicle_id]);
  return id;
}
