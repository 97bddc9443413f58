import type { FileLayout } from '@domkrat/core/imports/schemas';
import { maxBy, takeRightWhile } from 'es-toolkit';
import { readText } from '../noteValues';
import { AMOUNT_FIELDS, PRICE_FIELDS, type NoteField } from './columnPatterns';
import { combineTitles, isTitleRow, matchColumns } from './findHeaders';
import { isColumnNumberRow, isNumericCell, listFilledCells, type SheetRow } from './sheetRows';

const SAMPLE_ROW_COUNT = 100;
const MAX_TEXT_LENGTH = 60;

const MAPPED_FIELDS: Record<string, readonly NoteField[]> = {
  name: ['name'],
  sku: ['sku'],
  qty: ['qty'],
  price: PRICE_FIELDS,
  total: AMOUNT_FIELDS,
};

function countFilledCells({ cells }: SheetRow): number {
  return listFilledCells(cells).length;
}

/** Describes a sheet's columns for the manual choice, by its fullest row and the titles above it. */
export function describeLayout(
  rows: readonly SheetRow[],
): Omit<FileLayout, 'sheet_name' | 'sheet_names'> {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT).filter((row) => !isColumnNumberRow(row));
  const dataRows = sampleRows.filter(({ cells }) => cells.filter(isNumericCell).length > 1);
  const { cells = [], rowNumber = 0 } = maxBy(dataRows, countFilledCells) ?? {};

  const rowsAbove = sampleRows.filter(
    (row) => row.rowNumber < rowNumber && !dataRows.includes(row),
  );
  const titles = combineTitles(
    takeRightWhile(rowsAbove, (row) => isTitleRow(row) && countFilledCells(row) > 2),
  );
  const columns = matchColumns(titles);
  const mapping = Object.fromEntries(
    Object.entries(MAPPED_FIELDS).flatMap(([name, fields]) => {
      const [columnIndex] = fields.flatMap((field) => columns[field] ?? []);
      return columnIndex === undefined ? [] : [[name, columnIndex] as const];
    }),
  );

  return {
    columns: cells.map((cell, index) => ({
      title: readText(titles[index]),
      example: readText(cell).slice(0, MAX_TEXT_LENGTH),
    })),
    column_mapping: mapping,
    unresolved_fields: ['name', 'qty', 'price' in mapping ? 'price' : 'total'].filter(
      (name) => !(name in mapping),
    ),
  };
}
