import type { DeletionInput } from '@domkrat/core/orders/inputSchemas';
import { and, eq } from 'drizzle-orm';
import { pick, without } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { auditEntries } from '../../database/schema/audit';
import { NotFoundError } from '../../errors';
import { deleteLineRow } from '../orderLines/lineWrites';
import { assertOrderUnfinished } from './orderChecks';
import { warnAboutClearedRounding } from './orderDiscounts';
import { propagateLineChange } from './orderEffects';
import { getOrderRow, listOrderLineRows } from './queries';

const DELETION_ACTION = 'order_line.deleted';

/** Throws a 404 for a line that never existed. The audit entry is a deleted line's tombstone. */
export async function assertLineDeleted(
  context: WriteContext,
  orderId: string | null,
  lineId: string,
): Promise<void> {
  const tombstoneCount = await context.database.$count(
    auditEntries,
    and(
      matchTenant(context, auditEntries),
      orderId ? eq(auditEntries.order_id, orderId) : eq(auditEntries.kind, 'deletion'),
      eq(auditEntries.entity_id, lineId),
      eq(auditEntries.action, DELETION_ACTION),
    ),
  );

  if (tombstoneCount === 0) {
    throw new NotFoundError('OrderLine', lineId);
  }
}

/** Deleting a line that another device has already deleted succeeds and changes nothing. */
export async function deleteLine(
  context: WriteContext,
  orderId: string,
  lineId: string,
  input: DeletionInput,
): Promise<string> {
  const order = await getOrderRow(context, orderId);
  const previousLines = await listOrderLineRows(context, orderId);
  const line = previousLines.find(({ id }) => id === lineId);
  if (!line) {
    await assertLineDeleted(context, orderId, lineId);
    return orderId;
  }
  assertOrderUnfinished(order);

  await deleteLineRow(context, lineId);
  context.auditEvents.push({
    action: DELETION_ACTION,
    entity_id: lineId,
    order_id: orderId,
    details: pick(line, ['name', 'qty', 'unit', 'total']),
  });

  const nextLines = without(previousLines, line);
  warnAboutClearedRounding(context, previousLines, nextLines);
  await propagateLineChange(context, order, {
    previousLines,
    nextLines,
    editedAt: input.edited_at,
  });
  return orderId;
}
