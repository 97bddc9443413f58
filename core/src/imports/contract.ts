import type { ModuleContract } from '../api/moduleContract';

export const importContract = {
  responseCodes: [
    'spreadsheet_unreadable',
    'spreadsheet_encrypted',
    'spreadsheet_quote_unclosed',
    'spreadsheet_empty',
    'spreadsheet_too_large',
    'column_mapping_required',
    'import_in_progress',
    'import_interrupted',
  ],
  syncedTables: {},
} as const satisfies ModuleContract;

export type ImportResponseCode = (typeof importContract.responseCodes)[number];
