import {
  amountSchema,
  MAX_NAME_LENGTH,
  positiveQtySchema,
} from '@domkrat/core/common/fieldSchemas';
import { addDays, type LocalDate } from '@domkrat/core/common/localTime';
import { parsePastDateCell } from '@domkrat/core/imports/cells/dateCells';
import {
  parseAmountCell,
  parseQuantityCell,
  type SeparatorRoles,
} from '@domkrat/core/imports/cells/numberCells';
import {
  isEmptyValue,
  parseCodeCell,
  parseTextCell,
  type Cell,
} from '@domkrat/core/imports/cells/textCells';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import { taxIdSchema } from '@domkrat/core/organisations/settingsSchemas';
import { originSchema, type GoodsOrigin } from '@domkrat/core/stock/origin';
import { ZodError } from 'zod';
import { ValidationError } from '../../errors';

// A supplier can date a note by its planned shipment.
const MAX_DAYS_AHEAD = 31;

/** Returns text that `shortTextSchema` accepts. A dash is empty. */
export function readText(cell: Cell = ''): string {
  const text = parseTextCell(cell)
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\p{Cc}\p{Cs}]/gu, '')
    .trim();
  return isEmptyValue(text) ? '' : text;
}

/** Returns null for a blank or unreadable date, which the user can enter later. */
export function readDate(cell: Cell, today: LocalDate): LocalDate | null {
  try {
    return parsePastDateCell(
      readText(cell).replace(/["«»“”]/g, ''),
      addDays(today, MAX_DAYS_AHEAD),
    );
  } catch (error) {
    if (error instanceof RowRejection) return null;
    throw error;
  }
}

/** Returns an empty string for an invalid INN. A numeric cell has lost its leading zero. */
export function readTaxId(digits = ''): string {
  return taxIdSchema.safeParse(digits.length % 2 === 1 ? `0${digits}` : digits).data ?? '';
}

/** Drops an invalid value. A numeric cell has lost the leading zeros of the country's code. */
export function readOrigin(countryCell: Cell, declarationCell: Cell): GoodsOrigin {
  const { country_code, customs_declaration } = originSchema.shape;
  const countryText = readText(countryCell);

  return {
    country_code: country_code.safeParse(countryText && countryText.padStart(3, '0')).data ?? '',
    customs_declaration: customs_declaration.safeParse(readText(declarationCell)).data ?? '',
  };
}

export interface LineValueReader {
  readQuantity: (cell: Cell) => number;
  readAmount: (cell: Cell) => number;
  readCode: (cell: Cell) => string;
}

/** Each function throws an error that names `rowNumber`, the field and the value. */
export function createLineValueReader(rowNumber: number, roles: SeparatorRoles): LineValueReader {
  function readValue<Value>(field: string, cell: Cell, parseCell: () => Value): Value {
    try {
      if (typeof cell === 'number' && !Number.isFinite(cell)) throw new RowRejection('Нужно число');
      return parseCell();
    } catch (error) {
      if (!(error instanceof RowRejection || error instanceof ZodError)) throw error;

      const isAmbiguous = error instanceof RowRejection && error.code === 'ambiguous_number';
      const reason = error instanceof ZodError ? error.issues[0]?.message : error.message;
      throw new ValidationError(
        isAmbiguous ? 'delivery_note_number_ambiguous' : 'delivery_note_line_invalid',
        `Row ${rowNumber} has an unreadable ${field}: "${readText(cell)}"`,
        { row_number: rowNumber, field, value: readText(cell), reason },
      );
    }
  }

  return {
    readQuantity: (cell) =>
      readValue('qty', cell, () => positiveQtySchema.parse(parseQuantityCell(cell, roles))),
    readAmount: (cell) =>
      readValue('total', cell, () => amountSchema.parse(parseAmountCell(cell, roles))),
    readCode: (cell) => readValue('sku', cell, () => readText(parseCodeCell(cell))),
  };
}
