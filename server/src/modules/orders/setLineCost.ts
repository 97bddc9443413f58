import { COST_ENTRY_PERMISSIONS, isPurchasedPart } from '@domkrat/core/orders/lineCosts';
import { assertPermission, type WriteContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { orderLines } from '../../database/schema/orders';
import { NotFoundError, ValidationError } from '../../errors';
import { saveLineChanges } from '../orderLines/lineWrites';
import { applyExpectedCost } from './applyExpectedCost';

/** Sets the line's `expected_cost`. Unlike `updateLine`, it accepts a closed order. */
export async function setLineCost(
  context: WriteContext,
  orderId: string,
  lineId: string,
  cost: number,
): Promise<string> {
  const line = await getRowById(context, orderLines, lineId);
  if (line.order_id !== orderId) {
    throw new NotFoundError('OrderLine', lineId);
  }
  assertPermission(context, COST_ENTRY_PERMISSIONS);
  if (!isPurchasedPart(line)) {
    throw new ValidationError('invalid_value', `Line ${lineId} is a service or a client's part`);
  }

  await saveLineChanges(context, lineId, { expected_cost: cost });
  await applyExpectedCost(context, { ...line, expected_cost: cost });

  context.auditEvents.push({
    action: 'order_line.cost_changed',
    entity_id: lineId,
    order_id: orderId,
    details: { name: line.name },
  });
  return orderId;
}
