// Every statement that changes `order_lines` is in this file.
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { insertRows } from '../../database/insertRows';
import { orderLines, type OrderLineRow } from '../../database/schema/orders';
import { updateRows } from '../../writes/patchRows';

type LineChanges = Partial<Omit<OrderLineRow, 'org_id' | 'id' | 'order_id' | 'sequence'>>;

export async function insertLines(
  context: TenantWriteContext,
  lines: readonly Omit<typeof orderLines.$inferInsert, 'org_id'>[],
): Promise<void> {
  await insertRows(context, orderLines, lines);
}

export async function saveLineChanges(
  context: TenantWriteContext,
  id: string,
  changes: LineChanges,
): Promise<void> {
  await context.database
    .update(orderLines)
    .set(changes)
    .where(matchRow(context, orderLines, id));
}

export function saveManyLineChanges(
  context: TenantWriteContext,
  changesById: Record<string, LineChanges>,
): Promise<void> {
  return updateRows(context, orderLines, changesById);
}

export async function deleteLineRow(context: TenantWriteContext, id: string): Promise<void> {
  await context.database.delete(orderLines).where(matchRow(context, orderLines, id));
}
