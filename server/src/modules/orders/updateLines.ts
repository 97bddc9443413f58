import { positiveQtySchema } from '@domkrat/core/common/fieldSchemas';
import { sumQuantities } from '@domkrat/core/common/quantity';
import { buildEqualDiscounts } from '@domkrat/core/orders/discounts';
import {
  lineFieldsSchema,
  type AssignMechanicInput,
  type IncrementLineInput,
  type UpdateAllLinesInput,
  type UpdateLineInput,
} from '@domkrat/core/orders/inputSchemas';
import { applyLineChanges } from '@domkrat/core/orders/lines';
import { without } from 'es-toolkit';
import { assertPermission, type WriteContext } from '../../context';
import type { OrderLineRow } from '../../database/schema/orders';
import { parseValue } from '../../http/requestInput';
import { resolveEditTime } from '../../writes/mergePatch';
import { saveLineChanges } from '../orderLines/lineWrites';
import { redactCostConflicts } from '../stock/redactCost';
import { assertLineDeleted } from './deleteLine';
import {
  assertSharesValid,
  getRedundantAssignmentField,
  normalizeAssignment,
} from './lineAssignment';
import { assertLinePermitted } from './linePermissions';
import { auditFieldChanges, mergeOrderPatch } from './orderAudit';
import { assertOrderUnfinished } from './orderChecks';
import { assertDiscountChangeable, warnAboutClearedRounding } from './orderDiscounts';
import { propagateLineChange } from './orderEffects';
import { saveOrderChanges } from './orderWrites';
import { getOrderRow, listOrderLineRows } from './queries';

const AUDITED_FIELDS = lineFieldsSchema.keyof().options;

/** Merges `patch` into the line and returns the stored result. */
async function saveLinePatch(
  context: WriteContext,
  line: OrderLineRow,
  patch: UpdateLineInput,
): Promise<OrderLineRow> {
  const changed_fields = normalizeAssignment(line, patch.changed_fields);
  const changes = mergeOrderPatch(context, 'order_lines', line, { ...patch, changed_fields });
  redactCostConflicts(context);
  const nextLine = applyLineChanges(line, changes);
  await assertLinePermitted(context, nextLine, line);
  await assertSharesValid(context, nextLine);

  await saveLineChanges(context, line.id, {
    ...changes,
    price: nextLine.price,
    total: nextLine.total,
    discount_amount: nextLine.discount_amount,
    mechanic_id: nextLine.mechanic_id,
    mechanic_shares: nextLine.mechanic_shares,
  });
  return nextLine;
}

/** A deletion takes precedence: the edit of a deleted line succeeds with a warning. */
export async function updateLine(
  context: WriteContext,
  orderId: string,
  lineId: string,
  patch: UpdateLineInput,
): Promise<string> {
  // Checked before the merge, because a conflict would return the stored value.
  if (patch.changed_fields.expected_cost !== undefined) {
    assertPermission(context, 'cost.view');
  }

  const order = await getOrderRow(context, orderId);
  const previousLines = await listOrderLineRows(context, orderId);
  assertOrderUnfinished(order);

  const before = previousLines.find(({ id }) => id === lineId);
  if (!before) {
    await assertLineDeleted(context, orderId, lineId);
    context.warnings.push({ code: 'line_deleted', details: { line_id: lineId } });
    return orderId;
  }

  assertDiscountChangeable(order, patch.changed_fields.discount_pct);
  const after = await saveLinePatch(context, before, patch);
  const event = {
    action: 'order_line.updated',
    entity_id: lineId,
    order_id: orderId,
    details: { name: after.name },
  };
  const auditedFields = without(AUDITED_FIELDS, getRedundantAssignmentField(before, after));
  auditFieldChanges(context, event, auditedFields, { before, after });
  if (after.expected_cost !== before.expected_cost) {
    context.auditEvents.push({ ...event, action: 'order_line.cost_changed' });
  }

  const nextLines = previousLines.map((line) => (line === before ? after : line));
  warnAboutClearedRounding(context, previousLines, nextLines);
  await propagateLineChange(context, order, {
    previousLines,
    nextLines,
    editedAt: patch.edited_at,
  });
  return orderId;
}

/** Answers the handover's question of who did the work. */
export async function assignMechanic(
  context: WriteContext,
  orderId: string,
  { mechanic_id, line_ids }: AssignMechanicInput,
): Promise<string> {
  for (const lineId of line_ids) {
    await updateLine(context, orderId, lineId, { changed_fields: { mechanic_id } });
  }
  return orderId;
}

/** Adds to the current quantity, so increments made on several devices all count. */
export async function incrementLine(
  context: WriteContext,
  orderId: string,
  lineId: string,
  input: IncrementLineInput,
): Promise<string> {
  const line = (await listOrderLineRows(context, orderId)).find(({ id }) => id === lineId);
  const qty = parseValue(positiveQtySchema, sumQuantities([line?.qty ?? 0, input.qty]), 'qty');

  // An increment dated before the last edit of qty would lose the merge.
  const incrementTime = resolveEditTime(context, input.edited_at);
  const lastEditTime = line?.field_edits.qty?.edited_at ?? incrementTime;
  const editedAt = incrementTime > lastEditTime ? incrementTime : lastEditTime;

  return updateLine(context, orderId, lineId, { changed_fields: { qty }, edited_at: editedAt });
}

/** Sets one discount or mechanic on the order and on every line except the client's own parts. */
export async function updateAllLines(
  context: WriteContext,
  orderId: string,
  patch: UpdateAllLinesInput,
): Promise<string> {
  const order = await getOrderRow(context, orderId);
  const previousLines = await listOrderLineRows(context, orderId);
  assertOrderUnfinished(order);

  const { discount_pct, ...assignment } = patch.changed_fields;
  assertDiscountChangeable(order, discount_pct);
  if (discount_pct !== undefined) {
    assertPermission(context, 'orders.manage');
  }

  const changed_fields = {
    ...assignment,
    ...(discount_pct !== undefined && buildEqualDiscounts(discount_pct)),
  };
  const orderChanges = mergeOrderPatch(context, 'work_orders', order, { ...patch, changed_fields });
  await saveOrderChanges(context, orderId, orderChanges);

  const nextLines: OrderLineRow[] = [];
  for (const line of previousLines) {
    nextLines.push(line.is_client_part ? line : await saveLinePatch(context, line, patch));
  }
  context.auditEvents.push({
    action: 'order.lines_updated',
    entity_id: orderId,
    order_id: orderId,
    details: patch.changed_fields,
  });

  warnAboutClearedRounding(context, previousLines, nextLines);
  await propagateLineChange(context, order, {
    previousLines,
    nextLines,
    assigneeId: orderChanges.mechanic_id,
    editedAt: patch.edited_at,
  });
  return orderId;
}
