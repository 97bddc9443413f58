import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { boardColumns, type BoardColumnRow } from '../../database/schema/board';
import { listBoardColumns } from './queries';
import { saveColumnOrder } from './saveColumnOrder';

/** Deletes a column that holds no order, and renumbers the remaining positions. */
export async function deleteColumn(
  context: TenantWriteContext,
  { id, title }: BoardColumnRow,
): Promise<void> {
  await context.database.delete(boardColumns).where(matchRow(context, boardColumns, id));

  const remainingColumns = await listBoardColumns(context);
  await saveColumnOrder(
    context,
    remainingColumns.map((remainingColumn) => remainingColumn.id),
  );

  context.auditEvents.push({
    action: 'board_column.deleted',
    entity_id: id,
    details: { title },
  });
}
