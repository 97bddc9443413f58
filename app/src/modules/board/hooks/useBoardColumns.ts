import type { BoardColumn } from '@domkrat/core/board/schemas';
import { useRows } from '../../../sync/useCache';
import { sortColumns } from '../model/boardColumns';

/** Returns the columns in board order. */
export function useBoardColumns(): BoardColumn[] {
  return sortColumns(useRows('board_columns'));
}
