import type { UnsupportedReason } from '@domkrat/core/deliveryNotes/contract';
import { MAX_SUPPLY_LINE_COUNT } from '@domkrat/core/suppliers/schemas';
import { ValidationError } from '../../errors';

export const MAX_SHEET_ROW_COUNT = 3000;
// The server's own process matches every filled cell against the patterns of the layouts.
export const MAX_FILLED_CELL_COUNT = 20_000;
export const MAX_CHARACTER_COUNT = 500_000;

export function createUnsupportedError(reason: UnsupportedReason): ValidationError {
  return new ValidationError(
    'delivery_note_unsupported',
    `The file is not a readable delivery note: ${reason}`,
    { reason },
  );
}

export function createLengthError(): ValidationError {
  return new ValidationError(
    'delivery_note_too_long',
    `A document exceeds ${MAX_SUPPLY_LINE_COUNT} lines or the file exceeds ${MAX_SHEET_ROW_COUNT} rows, ${MAX_FILLED_CELL_COUNT} filled cells or ${MAX_CHARACTER_COUNT} characters`,
    { max_line_count: MAX_SUPPLY_LINE_COUNT, max_row_count: MAX_SHEET_ROW_COUNT },
  );
}
