import type { OrderPricing } from '@domkrat/core/orders/discounts';
import type { WriteContext } from '../../context';
import type { CostedLine } from '../../database/schema/orders';
import { auditLineDiscounts } from '../audit/auditLineDiscounts';
import { insertLines } from '../orderLines/lineWrites';
import { insertOrder, type NewOrder } from './orderWrites';

/** Stores and audits a new order, without moving stock. Returns its number. */
export async function insertOrderWithLines(
  context: WriteContext,
  order: NewOrder & OrderPricing & { id: string },
  lines: CostedLine[],
): Promise<number> {
  const { id, status, total } = order;
  const number = await insertOrder(context, order);

  context.auditEvents.push({
    action: 'order.created',
    entity_id: id,
    order_id: id,
    details: { number, status, total, line_names: lines.map((line) => line.name) },
  });
  auditLineDiscounts(context, order, lines);
  await insertLines(context, lines);
  return number;
}
