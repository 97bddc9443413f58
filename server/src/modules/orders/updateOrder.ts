import { getOrderStatusForColumn } from '@domkrat/core/board/columnStatus';
import { buildAcceptance, getIntakeTime } from '@domkrat/core/orders/acceptance';
import {
  DISCOUNT_FIELDS,
  getDiscountsForClient,
  type Discounts,
} from '@domkrat/core/orders/discounts';
import {
  LOCKED_ORDER_FIELDS,
  MANAGED_ORDER_FIELDS,
  type UpdateOrderInput,
} from '@domkrat/core/orders/inputSchemas';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { and, eq } from 'drizzle-orm';
import { assertPermission, type WriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { requireClientId } from '../../database/requireClientId';
import type { BoardColumnRow } from '../../database/schema/board';
import type { WorkOrderRow } from '../../database/schema/orders';
import { payments } from '../../database/schema/payments';
import { ConflictError } from '../../errors';
import { resolveEditTime } from '../../writes/mergePatch';
import { getBoardColumn } from '../board/queries';
import { rebuildCheckHistory } from '../checkHistories/rebuildCheckHistory';
import { getClient } from '../clients/queries';
import { refreshDueServices } from '../dueServices/dueServiceWrites';
import { assertOrderNotInvoiced } from '../invoices/queries';
import { copyVehicleToRecommendations } from '../recommendations/recommendationWrites';
import { copyOwnerToBookings } from '../schedule/bookingWrites';
import { copyOwnerToTyreSets } from '../tyreStorage/copyOwnerToTyreSets';
import { auditFieldChanges, mergeOrderPatch } from './orderAudit';
import { findClientVehicle, assertOrderUnfinished, assertPromisedAfter } from './orderChecks';
import { assertDiscountChangeable, propagateOrderDiscounts } from './orderDiscounts';
import { postLineChange } from './orderEffects';
import { saveOrderChanges } from './orderWrites';
import { propagateMileage } from './propagateMileage';
import { getOrderRow, listOrderLineRows } from './queries';

const AUDITED_FIELDS = [
  'client_id',
  'vehicle_id',
  'complaint',
  'mileage',
  'promised_at',
  'visible_damage',
  'damage_marks',
  'notes',
  'advisor_id',
  'is_mechanic_fault',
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

function assertPatchAllowed(
  context: WriteContext,
  order: WorkOrderRow,
  fields: UpdateOrderInput['changed_fields'],
): void {
  if (MANAGED_ORDER_FIELDS.some((field) => fields[field] !== undefined)) {
    assertPermission(context, 'orders.manage');
  }
  if (LOCKED_ORDER_FIELDS.some((field) => fields[field] !== undefined)) {
    assertOrderUnfinished(order);
  }
  DISCOUNT_FIELDS.forEach((field) => assertDiscountChangeable(order, fields[field]));
  assertPromisedAfter(fields.promised_at, getIntakeTime(order));
}

/** Checks a new client or vehicle, and returns the discounts that the order has with them. */
async function resolveOwnerChange(
  context: WriteContext,
  order: WorkOrderRow,
  nextOrder: WorkOrderRow,
): Promise<Discounts> {
  if (nextOrder.client_id !== order.client_id) {
    await assertClientChangeable(context, order);
    await assertOrderNotInvoiced(context, order);
  }

  const previousClient = await getClient(context, requireClientId(order));
  const client = await getClient(context, requireClientId(nextOrder));
  await findClientVehicle(context, client, nextOrder.vehicle_id);

  return getDiscountsForClient(nextOrder, previousClient, client);
}

function auditOrderUpdate(
  context: WriteContext,
  rows: { before: WorkOrderRow; after: WorkOrderRow },
  column: BoardColumnRow | undefined,
): void {
  const { id, status, column_id } = rows.before;
  const event = { entity_id: id, order_id: id };

  auditFieldChanges(context, { ...event, action: 'order.updated' }, AUDITED_FIELDS, rows);
  auditFieldChanges(context, { ...event, action: 'order.discount_changed' }, DISCOUNT_FIELDS, rows);
  if (column && column.id !== column_id) {
    const action = status === 'draft' ? 'order.opened' : 'order.moved';
    context.auditEvents.push({ ...event, action, details: { column_title: column.title } });
  }
}

/** Merges `patch` per field. A `column_id` moves the order, and opens it if it is a draft. */
export async function updateOrder(
  context: WriteContext,
  id: string,
  patch: UpdateOrderInput,
): Promise<string> {
  const before = await getOrderRow(context, id);
  assertPatchAllowed(context, before, patch.changed_fields);

  const changes: Partial<WorkOrderRow> = mergeOrderPatch(context, 'work_orders', before, patch);
  const column = changes.column_id ? await getTargetColumn(context, changes.column_id) : undefined;
  const isOpened = before.status === 'draft' && column !== undefined;
  const merged = { ...before, ...changes };
  const isOwnerChanged =
    merged.client_id !== before.client_id || merged.vehicle_id !== before.vehicle_id;

  if (column) {
    changes.status = getOrderStatusForColumn(column.system_status);
  }
  if (isOpened) {
    const acceptedAt = resolveEditTime(context, patch.edited_at);
    Object.assign(changes, buildAcceptance(merged, context.employee.id, acceptedAt));
  }
  if (isOwnerChanged) {
    Object.assign(changes, await resolveOwnerChange(context, before, merged));
  }
  if ((isOwnerChanged || merged.mileage !== before.mileage) && !isOrderFinished(before)) {
    changes.previous_mileage = await propagateMileage(
      context,
      { before, after: merged },
      patch.edited_at,
    );
  }
  await saveOrderChanges(context, id, changes);

  const after = { ...before, ...changes };
  if (isOpened) {
    await postLineChange(context, after, {
      previousLines: [],
      nextLines: await listOrderLineRows(context, id),
      editedAt: patch.edited_at,
      assigneeId: after.mechanic_id,
    });
  }
  if (isOwnerChanged) {
    await copyOwnerToBookings(context, after);
    await copyOwnerToTyreSets(context, after);
    await copyVehicleToRecommendations(context, after);
    await rebuildCheckHistory(context, before.vehicle_id);
    await rebuildCheckHistory(context, after.vehicle_id);
  }
  if (isOrderFinished(after) && after.mileage !== before.mileage) {
    await refreshDueServices(context, [after.vehicle_id]);
  }
  if (DISCOUNT_FIELDS.some((field) => after[field] !== before[field])) {
    await propagateOrderDiscounts(context, after, before);
  }

  auditOrderUpdate(context, { before, after }, column);
  return id;
}
