import type { ModuleContract } from '../api/moduleContract';
import { boardColumnSchema } from './schemas';

export const boardContract = {
  responseCodes: [
    'column_limit_reached',
    'column_title_taken',
    'column_position_fixed',
    'system_column_required',
    'invalid_target_column',
  ],
  syncedTables: { board_columns: boardColumnSchema },
} as const satisfies ModuleContract;

export type BoardResponseCode = (typeof boardContract.responseCodes)[number];
