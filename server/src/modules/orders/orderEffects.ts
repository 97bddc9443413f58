import { calculateStockChanges } from '@domkrat/core/orders/lines';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import { compact, difference } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { awaitStatements } from '../../database/awaitStatements';
import { matchRow } from '../../database/conditions';
import type { VehicleRow } from '../../database/schema/clients';
import { workOrders, type CostedLine, type WorkOrderRow } from '../../database/schema/orders';
import { resolveEditTime } from '../../writes/mergePatch';
import { getVehicle } from '../clients/queries';
import { updateVehicle } from '../clients/vehicleWrites';
import { notifyEmployees } from '../notifications/notifyEmployees';
import { reconcileOrderBalance } from '../payments/reconcileOrderBalance';
import { recordStockMovements } from '../stock/recordStockMovements';
import { assertOrderTotal } from './orderChecks';

/** All lines of an order before and after an edit. */
interface LineChange {
  previousLines: CostedLine[];
  nextLines: CostedLine[];
  editedAt?: string;
}

interface OrderKey extends Pick<WorkOrderRow, 'id' | 'number' | 'vehicle_id'> {
  /** Saves a query when the caller has already read the vehicle. */
  vehicle?: VehicleRow;
}

export async function postStockChanges(
  context: TenantWriteContext,
  orderId: string,
  { previousLines, nextLines, editedAt }: LineChange,
): Promise<void> {
  const stockChanges = calculateStockChanges(previousLines, nextLines);
  if (stockChanges.length === 0) {
    return;
  }

  await recordStockMovements(
    context,
    stockChanges.map(({ line, item_id, qty }) => ({
      item_id,
      type: qty < 0 ? 'out' : 'return',
      source: 'order',
      ref_id: orderId,
      qty,
      cost: line.cost,
      at: resolveEditTime(context, editedAt),
    })),
  );
}

/** A mechanic is notified about their first line in the order, unless they assigned it. */
export async function notifyAssignedMechanics(
  context: TenantWriteContext,
  order: OrderKey,
  { previousLines, nextLines }: LineChange,
): Promise<void> {
  const mechanicIds = difference(
    compact(nextLines.map((line) => line.mechanic_id)),
    compact([...previousLines.map((line) => line.mechanic_id), context.employee?.id]),
  );
  if (mechanicIds.length === 0) {
    return;
  }

  const { plate, make, model } = order.vehicle ?? (await getVehicle(context, order.vehicle_id));
  await notifyEmployees(context, mechanicIds, {
    kind: 'order_assigned',
    title: `Вам назначен заказ № ${order.number}`,
    body: compact([make, model, plate]).join(' '),
    screen_path: `order/${order.id}`,
  });
}

/**
 * Moves stock and notifies mechanics, for lines that enter or leave an active order.
 * `createOrder` runs the same two steps itself, around the insert of the order.
 */
export async function postLineChange(
  context: TenantWriteContext,
  order: OrderKey,
  change: LineChange,
): Promise<void> {
  await awaitStatements(
    postStockChanges(context, order.id, change),
    notifyAssignedMechanics(context, order, change),
  );
}

/** Updates all that depends on an order's lines: the total, points, plan, stock and mechanics. */
export async function propagateLineChange(
  context: TenantWriteContext,
  order: WorkOrderRow,
  change: LineChange,
): Promise<void> {
  const total = calculateOrderTotal(change.nextLines);
  assertOrderTotal(total);

  if (total !== order.total) {
    await context.database
      .update(workOrders)
      .set({ total })
      .where(matchRow(context, workOrders, order.id));
    await reconcileOrderBalance(context, { ...order, total });
  }
  if (isOrderActive(order)) {
    await postLineChange(context, order, change);
  }
}

export async function copyMileageToVehicle(
  context: TenantWriteContext,
  { vehicle_id, mileage }: Pick<WorkOrderRow, 'vehicle_id' | 'mileage'>,
  editedAt: string | undefined,
): Promise<void> {
  if (mileage !== null) {
    await updateVehicle(context, vehicle_id, { changed_fields: { mileage }, edited_at: editedAt });
  }
}
