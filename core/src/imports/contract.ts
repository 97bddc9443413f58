export type ImportResponseCode =
  | 'spreadsheet_unreadable'
  | 'spreadsheet_encrypted'
  | 'spreadsheet_quote_unclosed'
  | 'spreadsheet_empty'
  | 'spreadsheet_too_large'
  | 'column_mapping_required'
  | 'import_in_progress';
