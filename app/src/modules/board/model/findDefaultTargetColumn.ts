import type { BoardColumn } from '@domkrat/core/board/schemas';

/** Returns the nearest earlier column in which the orders of `deletedColumn` stay unfinished. */
export function findDefaultTargetColumn(
  sortedColumns: readonly BoardColumn[],
  deletedColumn: BoardColumn,
): BoardColumn | undefined {
  const unfinishedColumns = sortedColumns.filter(
    ({ id, system_status }) =>
      id !== deletedColumn.id && system_status !== 'ready' && system_status !== 'handed_over',
  );
  const earlierColumns = unfinishedColumns.filter(
    ({ position }) => position < deletedColumn.position,
  );

  return earlierColumns.at(-1) ?? unfinishedColumns[0];
}
