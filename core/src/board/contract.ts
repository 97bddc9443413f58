import { boardColumnSchema } from './schemas';

export type BoardResponseCode =
  | 'column_limit_reached'
  | 'column_title_taken'
  | 'column_position_fixed'
  | 'system_column_required'
  | 'invalid_target_column';

export const boardSyncedTables = { board_columns: boardColumnSchema };
