import { parseTextCell, type Cell } from '@domkrat/core/imports/cells/textCells';
import { dropWhile } from 'es-toolkit';

const MAX_LABEL_LENGTH = 300;
const MAX_ROW_TEXT_LENGTH = 1000;
const MIN_COLUMN_NUMBER_COUNT = 3;
const COLUMN_CODE_PATTERN = /^(\d{1,2}([.,]0+)?\p{L}?|\p{L})$/u;

export interface SheetRow {
  /** As a spreadsheet shows it, from 1. */
  rowNumber: number;
  cells: Cell[];
}

export function listFilledCells(cells: readonly Cell[]): Cell[] {
  return cells.filter((cell) => typeof cell === 'number' || cell.trim() !== '');
}

export function listFilledRows(rows: readonly Cell[][]): SheetRow[] {
  return rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => listFilledCells(cells).length > 0);
}

/** Titles break inside words («Коли-⏎чество»), so they are compared without separators. */
export function compactLabel(cell: Cell): string {
  return String(cell)
    .slice(0, MAX_LABEL_LENGTH)
    .normalize()
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[^a-zа-я\d$€%№#]/g, '');
}

export function getRowText({ cells }: SheetRow): string {
  return parseTextCell(listFilledCells(cells).join(' ')).slice(0, MAX_ROW_TEXT_LENGTH);
}

/** True for a number with at most a unit or a currency beside it. It can still be unreadable. */
export function isNumericCell(cell: Cell = ''): boolean {
  return (
    typeof cell === 'number' ||
    /^(руб|rub)?[^\p{L}\d№]{0,4}\d[\d\s.,'’]{0,24}[\p{L}\p{Sc}\s.")=-]{0,9}$/iu.test(cell.trim())
  );
}

/** Returns the row's text from its first word, since figures and «Х» can precede a label. */
export function getLabelText(row: SheetRow): string {
  const cells = dropWhile(
    row.cells,
    (cell) => isNumericCell(cell) || compactLabel(cell).length < 2,
  );
  return getRowText({ ...row, cells });
}

/**
 * The row «1 2 3…» or «А 1 1а 1б 2 2а 3…» below a header. With a column number in `nameCell`, it
 * can hold remarks and be in any order.
 */
export function isColumnNumberRow({ cells }: SheetRow, nameCell: Cell = ''): boolean {
  const texts = listFilledCells(cells).map((cell) => String(cell).trim());
  const codes = texts.filter((text) => COLUMN_CODE_PATTERN.test(text));
  const numbers = codes.map((code) => parseInt(code, 10)).filter(Number.isFinite);
  if (new Set(numbers).size < MIN_COLUMN_NUMBER_COUNT) {
    return false;
  }

  const name = String(nameCell).trim();
  const isNameColumnNumber = codes.includes(name) && /^\d/.test(name);
  const isAscending = numbers.every((number, index) => number >= (numbers[index - 1] ?? 0));
  return isNameColumnNumber || (codes.length === texts.length && isAscending);
}
