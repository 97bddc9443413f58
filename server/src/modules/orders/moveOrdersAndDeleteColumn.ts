import type { TenantWriteContext } from '../../context';
import { ConflictError, ValidationError } from '../../errors';
import { deleteColumn } from '../board/deleteColumn';
import { getBoardColumn } from '../board/queries';
import { moveColumnOrders } from './orderWrites';

/** Deletes a custom column after moving its cards to `targetColumnId`. */
export async function moveOrdersAndDeleteColumn(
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
  await deleteColumn(context, column);
  return id;
}
