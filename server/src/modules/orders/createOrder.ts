import { randomUUID } from 'node:crypto';
import { buildAcceptance } from '@domkrat/core/orders/acceptance';
import { getNewOrderPricing } from '@domkrat/core/orders/discounts';
import type { CreateOrderInput } from '@domkrat/core/orders/inputSchemas';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import { assertPermission, type WriteContext } from '../../context';
import { ConflictError } from '../../errors';
import { resolveEditTime } from '../../writes/mergePatch';
import { getSystemColumnId } from '../board/queries';
import { getClient } from '../clients/queries';
import { insertOrderWithLines } from './insertOrderWithLines';
import { buildNewLines } from './newLines';
import {
  assertLineCount,
  assertOrderTotal,
  assertPromisedAfter,
  findClientVehicle,
} from './orderChecks';
import { postLineChange } from './orderEffects';
import { addOrderPhotos } from './orderPhotos';
import { propagateMileage } from './propagateMileage';
import { getOrderRow } from './queries';

/** Checks that the work of `originalOrderId` can be redone, and notes it in that order's history. */
async function recordWarrantyClaim(context: WriteContext, originalOrderId: string): Promise<void> {
  assertPermission(context, 'orders.manage');

  const { id, status } = await getOrderRow(context, originalOrderId);
  if (status !== 'closed') {
    throw new ConflictError(
      'original_order_not_closed',
      `original_order_id ${id} has status ${status}, expected closed`,
    );
  }
  context.auditEvents.push({ action: 'order.warranty_claimed', entity_id: id, order_id: id });
}

/** Creates an order in the intake column, or a draft that is off the board and moves no stock. */
export async function createOrder(context: WriteContext, input: CreateOrderInput): Promise<string> {
  const {
    id = randomUUID(),
    status = 'open',
    vehicle_id = null,
    mileage = null,
    lines: lineInputs = [],
    photo_ids: photoIds = [],
    edited_at: editedAt,
    ...fields
  } = input;
  const createdAt = resolveEditTime(context, editedAt);

  assertLineCount(lineInputs.length);
  assertPromisedAfter(fields.promised_at, createdAt);
  const client = await getClient(context, fields.client_id);
  const vehicle = await findClientVehicle(context, client, vehicle_id);
  if (fields.original_order_id) {
    await recordWarrantyClaim(context, fields.original_order_id);
  }

  const pricing = getNewOrderPricing(client, fields.original_order_id);
  const lines = await buildNewLines(context, { id, ...pricing }, lineInputs);
  const total = calculateOrderTotal(lines);
  assertOrderTotal(total);

  const reading = { vehicle_id, mileage, previous_mileage: null };
  const order = {
    ...fields,
    ...pricing,
    ...(status === 'open' && buildAcceptance(fields, context.employee.id, createdAt)),
    id,
    status,
    total,
    vehicle_id,
    mileage,
    previous_mileage: await propagateMileage(context, { before: null, after: reading }, editedAt),
    is_mechanic_fault: pricing.kind === 'warranty' && fields.is_mechanic_fault === true,
    column_id: status === 'open' ? await getSystemColumnId(context, 'intake') : null,
    created_by: context.employee.id,
    created_at: createdAt,
  };
  const number = await insertOrderWithLines(context, order, lines);

  if (status === 'open') {
    const change = {
      previousLines: [],
      nextLines: lines,
      editedAt,
      assigneeId: fields.mechanic_id,
    };
    await postLineChange(context, { ...order, number, vehicle }, change);
  }
  if (photoIds.length > 0) {
    await addOrderPhotos(context, id, photoIds);
  }
  return id;
}
