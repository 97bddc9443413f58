import { COST_ENTRY_PERMISSIONS } from '@domkrat/core/orders/lineCosts';
import { assertPermission, type WriteContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { orderLines } from '../../database/schema/orders';
import { NotFoundError, ValidationError } from '../../errors';
import { saveLineChanges } from '../orderLines/lineWrites';
import { refreshLineCosts } from '../orderLines/refreshLineCosts';
import { completeItemCost } from '../stock/lots/changeCosts';

/**
 * Sets the line's `expected_cost`, which an item without a known cost also takes. Units that came
 * from a lot of a known cost keep it.
 */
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
  if (line.kind !== 'goods' || line.is_client_part) {
    throw new ValidationError('invalid_value', `Line ${lineId} is a service or a client's part`);
  }

  await saveLineChanges(context, lineId, { expected_cost: cost });
  if (line.item_id) {
    await completeItemCost(context, line.item_id, cost);
  }
  await refreshLineCosts(context, [lineId]);

  context.auditEvents.push({
    action: 'order_line.cost_changed',
    entity_id: lineId,
    order_id: orderId,
    details: { name: line.name },
  });
  return orderId;
}
