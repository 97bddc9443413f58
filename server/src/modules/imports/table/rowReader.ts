import {
  resolveSeparatorRoles,
  type SeparatorRoles,
} from '@domkrat/core/imports/cells/numberCells';
import { isEmptyValue, parseTextCell, type Cell } from '@domkrat/core/imports/cells/textCells';
import { DECIMAL_FIELDS, getFieldLabel, type ImportField } from '@domkrat/core/imports/fields';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import type { ImportOptions } from '@domkrat/core/imports/schemas';
import type { z } from 'zod';
import { getCell, type Table, type TableRow } from './tableRows';

const FORMULA_ERROR_PATTERN = /^#([\p{L}/0]+[!?]|N\/A|Н\/Д|#+)$/u;
const MAX_QUOTED_LENGTH = 40;

type CellParser = (cell: Cell, separatorRoles: SeparatorRoles) => unknown;

/** Returns undefined for an empty cell and for a field without a column. Throws a RowRejection. */
export type FieldReader = <Value>(
  field: ImportField,
  parseCell: CellParser,
  schema: z.ZodType<Value>,
) => Value | undefined;

export function quoteCell(cell: Cell): string {
  const text = parseTextCell(cell);
  return text.length > MAX_QUOTED_LENGTH ? `«${text.slice(0, MAX_QUOTED_LENGTH)}…»` : `«${text}»`;
}

export function requireValue<Value>(value: Value | undefined, message: string): Value {
  if (value === undefined) {
    throw new RowRejection(message, 'missing_value');
  }
  return value;
}

export function validateValue<Value>(value: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new RowRejection(result.error.issues.map(({ message }) => message).join('. '));
  }
  return result.data;
}

/** Returns the function that creates the field reader of one row of `table`. */
export function prepareFieldReaders(
  table: Table,
  options: ImportOptions,
): (row: TableRow) => FieldReader {
  const decimalFields = DECIMAL_FIELDS.filter((field) => field in table.layout.column_mapping);
  const separatorRoles = resolveSeparatorRoles(
    decimalFields.flatMap((field) => table.rows.map((row) => getCell(table, row, field))),
    options.decimal_separator,
  );

  return (row) => (field, parseCell, schema) => {
    const cell = getCell(table, row, field);
    if (isEmptyValue(cell)) {
      return undefined;
    }

    try {
      if (FORMULA_ERROR_PATTERN.test(String(cell))) {
        throw new RowRejection('В ячейке ошибка формулы');
      }
      return validateValue(parseCell(cell, separatorRoles), schema);
    } catch (error) {
      if (!(error instanceof RowRejection)) throw error;

      const label = getFieldLabel(options.entity_type, field);
      throw new RowRejection(`${label}: ${quoteCell(cell)}. ${error.message}`, error.code);
    }
  };
}
