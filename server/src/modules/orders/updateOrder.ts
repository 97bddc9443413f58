import { getOrderStatusForColumn } from '@domkrat/core/board/columnStatus';
import type { UpdateOrderInput } from '@domkrat/core/orders/inputSchemas';
import { isOrderActive, isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { and, eq } from 'drizzle-orm';
import type { WriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { requireClientId } from '../../database/requireClientId';
import type { BoardColumnRow } from '../../database/schema/board';
import type { WorkOrderRow } from '../../database/schema/orders';
import { payments } from '../../database/schema/payments';
import { ConflictError } from '../../errors';
import { resolveEditTime } from '../../writes/mergePatch';
import { getBoardColumn } from '../board/queries';
import { getClient } from '../clients/queries';
import { copyVehicleToRecommendations } from '../recommendations/recommendationWrites';
import { copyOwnerToBookings } from '../schedule/bookingWrites';
import { auditFieldChanges, mergeOrderPatch } from './orderAudit';
import { assertOrderUnfinished, assertClientOwnsVehicle } from './orderChecks';
import { copyMileageToVehicle, postLineChange } from './orderEffects';
import { saveOrderChanges } from './orderWrites';
import { getOrderRow, listOrderLineRows } from './queries';

const AUDITED_FIELDS = [
  'client_id',
  'vehicle_id',
  'complaint',
  'mileage',
  'promised_at',
  'visible_damage',
  'notes',
] as const;

async function getTargetColumn(context: WriteContext, columnId: string): Promise<BoardColumnRow> {
  const column = await getBoardColumn(context, columnId);

  if (column.system_status === 'handed_over') {
    throw new ConflictError(
      'handover_required',
      `Column ${columnId} has system_status handed_over; use POST /orders/:id/hand-over`,
    );
  }
  return column;
}

async function assertClientChangeable(context: WriteContext, order: WorkOrderRow): Promise<void> {
  const paymentCount = await context.database.$count(
    payments,
    and(matchTenant(context, payments), eq(payments.order_id, order.id)),
  );

  if (paymentCount > 0 || order.points_spent > 0) {
    throw new ConflictError(
      'order_client_locked',
      `Order ${order.id} has ${paymentCount} payments and points_spent ${order.points_spent}`,
    );
  }
}

/** Merges `patch` per field. A `column_id` moves the order, and opens it if it is a draft. */
export async function updateOrder(
  context: WriteContext,
  id: string,
  patch: UpdateOrderInput,
): Promise<string> {
  const order = await getOrderRow(context, id);
  const { column_id, client_id, vehicle_id } = patch.changed_fields;
  if (column_id || client_id || vehicle_id) {
    assertOrderUnfinished(order);
  }

  const changes = mergeOrderPatch(context, 'work_orders', order, patch);
  const column = changes.column_id ? await getTargetColumn(context, changes.column_id) : undefined;
  const status = column ? getOrderStatusForColumn(column.system_status) : order.status;
  const nextOrder = { ...order, ...changes, status };

  if (nextOrder.client_id !== order.client_id) {
    await assertClientChangeable(context, order);
  }
  if (nextOrder.client_id !== order.client_id || nextOrder.vehicle_id !== order.vehicle_id) {
    const client = await getClient(context, requireClientId(nextOrder));
    await assertClientOwnsVehicle(context, client, nextOrder.vehicle_id);
  }

  await saveOrderChanges(context, id, { ...changes, status });

  const isOpened = order.status === 'draft' && isOrderActive(nextOrder);
  if (isOpened) {
    await saveOrderChanges(context, id, {
      accepted_at: resolveEditTime(context, patch.edited_at),
      advisor_id: nextOrder.advisor_id ?? context.employee.id,
    });
    const nextLines = await listOrderLineRows(context, id);
    await postLineChange(context, nextOrder, {
      previousLines: [],
      nextLines,
      editedAt: patch.edited_at,
    });
  }
  if (changes.client_id || changes.vehicle_id) {
    await copyOwnerToBookings(context, nextOrder);
    await copyVehicleToRecommendations(context, nextOrder);
  }
  if (changes.mileage !== undefined && !isOrderFinished(order)) {
    await copyMileageToVehicle(context, nextOrder, patch.edited_at);
  }

  const event = { entity_id: id, order_id: id };
  auditFieldChanges(context, { ...event, action: 'order.updated' }, AUDITED_FIELDS, {
    before: order,
    after: nextOrder,
  });
  if (column && column.id !== order.column_id) {
    const action = isOpened ? 'order.opened' : 'order.moved';
    context.auditEvents.push({ ...event, action, details: { column_title: column.title } });
  }
  return id;
}
