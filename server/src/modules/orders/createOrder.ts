import { randomUUID } from 'node:crypto';
import type { CreateOrderInput } from '@domkrat/core/orders/inputSchemas';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import type { WriteContext } from '../../context';
import { resolveEditTime } from '../../writes/mergePatch';
import { getSystemColumnId } from '../board/queries';
import { getClient } from '../clients/queries';
import { insertLines } from '../orderLines/lineWrites';
import { buildNewLines } from './newLines';
import { assertLineCount, assertOrderTotal, assertClientOwnsVehicle } from './orderChecks';
import { copyMileageToVehicle, postLineChange } from './orderEffects';
import { insertOrder } from './orderWrites';

/** Creates an order in the intake column, or a draft that is off the board and moves no stock. */
export async function createOrder(context: WriteContext, input: CreateOrderInput): Promise<string> {
  const {
    id = randomUUID(),
    status = 'open',
    vehicle_id = null,
    mileage = null,
    lines: lineInputs = [],
    edited_at: editedAt,
    ...fields
  } = input;

  assertLineCount(lineInputs.length);
  const client = await getClient(context, fields.client_id);
  await assertClientOwnsVehicle(context, client, vehicle_id);
  const lines = await buildNewLines(context, id, lineInputs);
  const total = calculateOrderTotal(lines);
  assertOrderTotal(total);

  const createdAt = resolveEditTime(context, editedAt);
  const order = {
    ...fields,
    id,
    status,
    total,
    vehicle_id,
    mileage,
    column_id: status === 'open' ? await getSystemColumnId(context, 'intake') : null,
    created_by: context.employee.id,
    created_at: createdAt,
    accepted_at: status === 'open' ? createdAt : null,
    advisor_id: status === 'open' ? context.employee.id : null,
  };
  const number = await insertOrder(context, order);
  context.auditEvents.push({
    action: 'order.created',
    entity_id: id,
    order_id: id,
    details: { number, status, total, line_names: lines.map((line) => line.name) },
  });
  await insertLines(context, lines);

  if (status === 'open') {
    const change = { previousLines: [], nextLines: lines, editedAt };
    await postLineChange(context, { ...order, number }, change);
  }
  await copyMileageToVehicle(context, order, editedAt);
  return id;
}
