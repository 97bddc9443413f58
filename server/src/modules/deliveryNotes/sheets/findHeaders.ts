import { isEmptyValue, type Cell } from '@domkrat/core/imports/cells/textCells';
import { takeWhile } from 'es-toolkit';
import { COLUMN_PATTERNS, MONEY_FIELDS, type NoteField } from './columnPatterns';
import { compactLabel, isNumericCell, listFilledCells, type SheetRow } from './sheetRows';

const MAX_HEADER_ROW_COUNT = 4;

/** The column indexes of each field, the best first. */
export type NoteColumns = Partial<Record<NoteField, number[]>>;

export interface NoteHeader {
  /** Indexes in the sheet's filled rows. `endIndex` is that of the first row below the header. */
  startIndex: number;
  endIndex: number;
  columns: NoteColumns;
}

/** Returns the cell in the best column of the first of `fields` that has a column. */
export function getCell({ cells }: SheetRow, columns: NoteColumns, ...fields: NoteField[]): Cell {
  const [columnIndex = -1] = fields.flatMap((field) => columns[field] ?? []);
  const cell = cells[columnIndex] ?? '';
  return isEmptyValue(cell) ? '' : cell;
}

export function matchColumns(titles: readonly Cell[]): NoteColumns {
  const matches = titles.map(compactLabel).map((title, columnIndex) => ({
    columnIndex,
    rank: title ? COLUMN_PATTERNS.findIndex(({ pattern }) => pattern.test(title)) : -1,
  }));

  const columns: NoteColumns = {};
  for (const { columnIndex, rank } of matches.sort((first, second) => first.rank - second.rank)) {
    const field = COLUMN_PATTERNS[rank]?.field;
    if (field) (columns[field] ??= []).push(columnIndex);
  }

  // Beside a better name column, «Товар» holds a code.
  const codeColumns = columns.name
    ?.slice(1)
    .filter((index) => compactLabel(titles[index] ?? '') === 'товар');
  return codeColumns?.length ? { sku: codeColumns, ...columns } : columns;
}

/** A merged upper title is in the first of its columns only, and applies to each title below it. */
export function combineTitles([upperRow, ...lowerRows]: readonly SheetRow[]): string[] {
  const upperCells = upperRow?.cells ?? [];
  const columnCount = Math.max(upperCells.length, ...lowerRows.map(({ cells }) => cells.length));
  let groupTitle = '';

  return Array.from({ length: columnCount }, (_value, index) => {
    const upperTitle = String(upperCells[index] ?? '').trim();
    const lowerTitle = listFilledCells(lowerRows.map(({ cells }) => cells[index] ?? '')).join(' ');
    if (upperTitle) groupTitle = lowerTitle ? upperTitle : '';

    return lowerTitle ? `${groupTitle} ${lowerTitle}` : upperTitle;
  });
}

export function isTitleRow({ cells }: SheetRow): boolean {
  const filledCells = listFilledCells(cells);
  return filledCells.length > 1 && !filledCells.some(isNumericCell);
}

function readHeader(rows: readonly SheetRow[], startIndex: number): NoteHeader | undefined {
  const [firstRow, ...lowerRows] = rows.slice(startIndex, startIndex + MAX_HEADER_ROW_COUNT);
  if (!firstRow) {
    return undefined;
  }

  // A number beside the titles, such as a page number, needs more evidence of a header.
  const minFieldCount = isTitleRow(firstRow) ? 2 : 4;
  if (Object.keys(matchColumns(firstRow.cells)).length < minFieldCount) {
    return undefined;
  }

  const titleRows = [firstRow, ...takeWhile(lowerRows, isTitleRow)];
  // A row of text below the titles can be a group name, so shorter headers are tried too.
  for (let rowCount = titleRows.length; rowCount > 0; rowCount--) {
    const columns = matchColumns(combineTitles(titleRows.slice(0, rowCount)));
    if (
      (columns.name ?? columns.sku) &&
      columns.qty &&
      MONEY_FIELDS.some((name) => columns[name])
    ) {
      return { startIndex, endIndex: startIndex + rowCount, columns };
    }
  }
  return undefined;
}

/** Returns the header of each page of each document. */
export function findHeaders(rows: readonly SheetRow[]): NoteHeader[] {
  const headers: NoteHeader[] = [];

  for (let index = 0; index < rows.length;) {
    const header = readHeader(rows, index);
    if (header) headers.push(header);
    index = header?.endIndex ?? index + 1;
  }
  return headers;
}
