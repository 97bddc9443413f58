import type { AddLinesInput } from '@domkrat/core/orders/inputSchemas';
import { pick } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { auditLineDiscounts } from '../audit/auditLineDiscounts';
import { insertLines } from '../orderLines/lineWrites';
import { buildNewLines } from './newLines';
import { assertLineCount, assertOrderUnfinished } from './orderChecks';
import { propagateLineChange } from './orderEffects';
import { getOrderRow, listOrderLineRows } from './queries';

export async function addLines(
  context: WriteContext,
  orderId: string,
  input: AddLinesInput,
): Promise<string> {
  const order = await getOrderRow(context, orderId);
  const previousLines = await listOrderLineRows(context, orderId);
  assertOrderUnfinished(order);
  assertLineCount(previousLines.length + input.lines.length);

  const lines = await buildNewLines(context, order, input.lines);
  context.auditEvents.push({
    action: 'order.lines_added',
    entity_id: orderId,
    order_id: orderId,
    details: { lines: lines.map((line) => pick(line, ['name', 'qty', 'unit', 'total'])) },
  });
  auditLineDiscounts(context, order, lines);
  await insertLines(context, lines);

  const nextLines = [...previousLines, ...lines];
  await propagateLineChange(context, order, {
    previousLines,
    nextLines,
    editedAt: input.edited_at,
  });
  return orderId;
}
