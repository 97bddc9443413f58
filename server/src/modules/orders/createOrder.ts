import { randomUUID } from 'node:crypto';
import type { CreateOrderInput } from '@domkrat/core/orders/inputSchemas';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import type { WriteContext } from '../../context';
import { resolveEditTime } from '../../writes/mergePatch';
import { getSystemColumnId } from '../board/queries';
import { insertLines } from './lineWrites';
import { buildNewLines } from './newLines';
import { assertLineCount, assertOrderTotal, assertClientOwnsVehicle } from './orderChecks';
import { copyMileageToVehicle, postLineChange } from './orderEffects';
import { insertOrder } from './orderWrites';

/** Creates an order in the intake column, or a draft that is off the board and moves no stock. */
export async function createOrder(context: WriteContext, input: CreateOrderInput): Promise<string> {
  const {
    id = randomUUID(),
    status = 'open',
    mileage = null,
    lines: lineInputs = [],
    edited_at: editedAt,
    ...fields
  } = input;

  assertLineCount(lineInputs.length);
  await assertClientOwnsVehicle(context, fields);
  const lines = await buildNewLines(context, id, lineInputs);
  const total = calculateOrderTotal(lines);
  assertOrderTotal(total);

  const order = {
    ...fields,
    id,
    status,
    total,
    mileage,
    column_id: status === 'open' ? await getSystemColumnId(context, 'intake') : null,
    created_by: context.employee.id,
    created_at: resolveEditTime(context, editedAt),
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
