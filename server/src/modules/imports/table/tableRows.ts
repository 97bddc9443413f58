import { parseTextCell, type Cell } from '@domkrat/core/imports/cells/textCells';
import type { ImportField } from '@domkrat/core/imports/fields';
import type { ImportLayout } from '@domkrat/core/imports/schemas';

export interface TableRow {
  /** As a spreadsheet shows it, from 1. */
  rowNumber: number;
  cells: Cell[];
}

export interface Table {
  layout: ImportLayout;
  /** The cells of the header's last row. Empty without a header. */
  headerCells: Cell[];
  isDelimitedText: boolean;
  /** The rows below the header that are not empty. */
  rows: TableRow[];
  /** The rows that precede a deeper level of the workbook's outline. */
  parentRowNumbers: ReadonlySet<number>;
}

export function isFilledCell(cell: Cell): boolean {
  return typeof cell === 'number' || /[^\s\p{C}]/u.test(cell);
}

/** Returns an empty string for a field without a column. */
export function getCell({ layout }: Table, { cells }: TableRow, field: ImportField): Cell {
  const columnIndex = layout.column_mapping[field];
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Returns the text of the row's first filled cell. */
export function getRowLabel({ cells }: TableRow): string {
  return parseTextCell(cells.find(isFilledCell) ?? '');
}
