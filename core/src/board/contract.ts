import { boardColumnSchema } from './schemas';

export type BoardResponseCode = never;

export const boardSyncedTables = { board_columns: boardColumnSchema };
