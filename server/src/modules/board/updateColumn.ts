import { isMovablePosition } from '@domkrat/core/board/columnOrder';
import type { ColumnChanges } from '@domkrat/core/board/schemas';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { boardColumns } from '../../database/schema/board';
import { ConflictError } from '../../errors';
import { assertUniqueTitle } from './assertUniqueTitle';
import { getBoardColumn, listBoardColumns } from './queries';
import { saveColumnOrder } from './saveColumnOrder';

export async function updateColumn(
  context: TenantWriteContext,
  id: string,
  { title, position }: ColumnChanges,
): Promise<string> {
  const column = await getBoardColumn(context, id);
  const columns = await listBoardColumns(context);
  const otherColumns = columns.filter((otherColumn) => otherColumn.id !== id);

  if (position !== undefined && position !== column.position) {
    if (![column.position, position].every((index) => isMovablePosition(index, columns.length))) {
      throw new ConflictError(
        'column_position_fixed',
        `Column ${id} cannot move from position ${column.position} to ${position}: intake stays first and handed_over last`,
      );
    }
    const otherIds = otherColumns.map((otherColumn) => otherColumn.id);
    await saveColumnOrder(context, otherIds.toSpliced(position, 0, id));
  }

  if (title !== undefined && title !== column.title) {
    assertUniqueTitle(otherColumns, title);
    await context.database
      .update(boardColumns)
      .set({ title })
      .where(matchRow(context, boardColumns, id));
    context.auditEvents.push({
      action: 'board_column.renamed',
      entity_id: id,
      details: { previous_title: column.title, title },
    });
  }

  return id;
}
