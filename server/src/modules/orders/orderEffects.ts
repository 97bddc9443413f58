import { calculateStockChanges } from '@domkrat/core/orders/lines';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import { compact, difference } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import type { CostedLine, WorkOrderRow } from '../../database/schema/orders';
import { resolveEditTime } from '../../writes/mergePatch';
import { getVehicle } from '../clients/queries';
import { updateVehicle } from '../clients/vehicleWrites';
import { notifyEmployees } from '../notifications/notifyEmployees';
import { refreshLineCosts } from '../orderLines/refreshLineCosts';
import { revalueShortfalls } from '../stock/lots/changeCosts';
import { recordStockMovements } from '../stock/recordStockMovements';
import { reconcileOrderBalance } from './orderBalance';
import { assertOrderTotal } from './orderChecks';
import { saveOrderChanges } from './orderWrites';

/** All lines of an order before and after an edit. */
interface LineChange {
  previousLines: CostedLine[];
  nextLines: CostedLine[];
  editedAt?: string;
}

type OrderKey = Pick<WorkOrderRow, 'id' | 'number' | 'vehicle_id'>;

async function postStockChanges(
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
      origin_id: line.id,
      ref_id: orderId,
      qty,
      expected_cost: line.expected_cost,
      at: resolveEditTime(context, editedAt),
    })),
  );
}

/** Updates the costs that an edit changes without moving stock. */
async function refreshEditedCosts(
  context: TenantWriteContext,
  order: WorkOrderRow,
  { previousLines, nextLines }: LineChange,
): Promise<void> {
  for (const line of nextLines) {
    const previousLine = previousLines.find(({ id }) => id === line.id) ?? line;
    const isRepriced = line.expected_cost !== previousLine.expected_cost;

    if (line.item_id && isOrderActive(order)) {
      if (isRepriced) await revalueShortfalls(context, [line.item_id]);
    } else if (isRepriced || line.qty !== previousLine.qty) {
      await refreshLineCosts(context, [line.id]);
    }
  }
}

/** A mechanic is notified about their first line in the order, unless they assigned it. */
async function notifyAssignedMechanics(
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

  const vehicle = order.vehicle_id ? await getVehicle(context, order.vehicle_id) : undefined;
  await notifyEmployees(context, mechanicIds, {
    kind: 'order_assigned',
    title: `Вам назначен заказ № ${order.number}`,
    body: vehicle
      ? compact([vehicle.make, vehicle.model, vehicle.plate]).join(' ')
      : 'Без автомобиля',
    screen_path: `order/${order.id}`,
  });
}

/** Moves stock and notifies mechanics, for lines that enter or leave an active order. */
export async function postLineChange(
  context: TenantWriteContext,
  order: OrderKey,
  change: LineChange,
): Promise<void> {
  await postStockChanges(context, order.id, change);
  await notifyAssignedMechanics(context, order, change);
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
    await saveOrderChanges(context, order.id, { total });
    await reconcileOrderBalance(context, { ...order, total });
  }
  if (isOrderActive(order)) {
    await postLineChange(context, order, change);
  }
  await refreshEditedCosts(context, order, change);
}

export async function copyMileageToVehicle(
  context: TenantWriteContext,
  { vehicle_id, mileage }: Pick<WorkOrderRow, 'vehicle_id' | 'mileage'>,
  editedAt: string | undefined,
): Promise<void> {
  if (vehicle_id && mileage !== null) {
    await updateVehicle(context, vehicle_id, { changed_fields: { mileage }, edited_at: editedAt });
  }
}
