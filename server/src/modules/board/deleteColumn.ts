import { getOrderStatusForColumn } from '@domkrat/core/board/columnStatus';
import { and, eq } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { boardColumns, type BoardColumnRow } from '../../database/schema/board';
import { workOrders } from '../../database/schema/orders';
import { ConflictError, ValidationError } from '../../errors';
import { getBoardColumn, listBoardColumns } from './queries';
import { saveColumnOrder } from './saveColumnOrder';

async function moveColumnOrders(
  context: TenantWriteContext,
  column: BoardColumnRow,
  targetColumn: BoardColumnRow,
): Promise<void> {
  const movedOrders = await context.database
    .update(workOrders)
    .set({
      column_id: targetColumn.id,
      status: getOrderStatusForColumn(targetColumn.system_status),
    })
    .where(
      and(
        matchTenant(context, workOrders),
        // Every order of a custom column is open; the condition lets the status index be used.
        eq(workOrders.status, 'open'),
        eq(workOrders.column_id, column.id),
      ),
    )
    .returning({ id: workOrders.id });

  for (const { id } of movedOrders) {
    context.auditEvents.push({
      action: 'order.moved',
      entity_id: id,
      order_id: id,
      details: { column_title: targetColumn.title },
    });
  }
}

/** Deletes a custom column after moving its cards to `targetColumnId`. */
export async function deleteColumn(
  context: TenantWriteContext,
  id: string,
  targetColumnId: string,
): Promise<string> {
  const column = await getBoardColumn(context, id);
  const targetColumn = await getBoardColumn(context, targetColumnId);

  if (column.system_status !== 'custom') {
    throw new ConflictError(
      'system_column_required',
      `Column ${id} has system_status ${column.system_status} and cannot be deleted`,
    );
  }
  if (targetColumn.id === id || targetColumn.system_status === 'handed_over') {
    throw new ValidationError(
      'invalid_target_column',
      `target_column_id ${targetColumnId} is the deleted column or the handed_over column`,
    );
  }

  await moveColumnOrders(context, column, targetColumn);
  await context.database.delete(boardColumns).where(matchRow(context, boardColumns, id));

  const remainingColumns = await listBoardColumns(context);
  await saveColumnOrder(
    context,
    remainingColumns.map((remainingColumn) => remainingColumn.id),
  );

  context.auditEvents.push({
    action: 'board_column.deleted',
    entity_id: id,
    details: { title: column.title },
  });
  return id;
}
