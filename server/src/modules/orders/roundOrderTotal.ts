import { calculateUnroundedTotal, roundLinesToTotal } from '@domkrat/core/orders/discounts';
import type { RoundTotalInput } from '@domkrat/core/orders/inputSchemas';
import type { WriteContext } from '../../context';
import { ConflictError, ValidationError } from '../../errors';
import { assertOrderUnfinished } from './orderChecks';
import { saveLineDiscounts } from './orderDiscounts';
import { getOrderRow, listOrderLineRows } from './queries';

/** Replaces the order's "round to" discount. A target equal to the unrounded total removes it. */
export async function roundOrderTotal(
  context: WriteContext,
  id: string,
  { target_total, expected_total }: RoundTotalInput,
): Promise<string> {
  const order = await getOrderRow(context, id);
  const lines = await listOrderLineRows(context, id);
  assertOrderUnfinished(order);

  const unroundedTotal = calculateUnroundedTotal(lines);
  if (expected_total !== undefined && expected_total !== unroundedTotal) {
    throw new ConflictError(
      'order_total_changed',
      `expected_total ${expected_total} differs from the unrounded total ${unroundedTotal}`,
    );
  }
  if (target_total > unroundedTotal) {
    throw new ValidationError(
      'target_exceeds_total',
      `target_total ${target_total} exceeds the unrounded total ${unroundedTotal}`,
    );
  }

  await saveLineDiscounts(context, order, lines, roundLinesToTotal(lines, target_total));
  context.auditEvents.push({
    action: 'order.total_rounded',
    entity_id: id,
    order_id: id,
    details: { previous_total: order.total, total: target_total },
  });
  return id;
}
