import { parseTextCell, type Cell } from '@domkrat/core/imports/cells/textCells';
import type { ImportEntityType } from '@domkrat/core/imports/fields';
import { isEqual } from 'es-toolkit';
import { isFilledCell, type Table, type TableRow } from './tableRows';

export type RowKind = 'record' | 'header' | 'numbering' | 'totals' | 'group' | 'comment';

export interface ClassifiedRow extends TableRow {
  kind: RowKind;
}

const TOTALS_PATTERN = /^(итого?|всего|общий итог|подытог)(?!\p{L})/iu;
const COMMENT_PATTERN =
  /^(#|\/\/|[^\p{L}\d]+$|(дата|период|примечание|внимание|отбор|параметры|тел|ответственный|источник|сформирован|выгружен|цены)[^:]*:)/iu;

function isTotalsRow(label: string, otherCells: Cell[]): boolean {
  // Total is also a brand of oil, so that label counts only in a row without other words.
  return (
    TOTALS_PATTERN.test(label) ||
    (/^total:?$/i.test(label) && !otherCells.some((cell) => /\p{L}/u.test(String(cell))))
  );
}

/** A printed form numbers its columns in a row below the header. */
export function isColumnNumberRow(cells: Cell[]): boolean {
  const filledCells = cells.filter(isFilledCell);
  return filledCells.length > 1 && filledCells.every((cell, index) => Number(cell) === index + 1);
}

export function classifyRow(
  entityType: ImportEntityType,
  { headerCells, layout }: Table,
  { cells }: TableRow,
): RowKind {
  const [firstCell = '', ...otherCells] = cells.filter(isFilledCell);
  const label = parseTextCell(firstCell);

  if (isEqual(cells, headerCells)) return 'header';
  if (label === '1' && isColumnNumberRow(cells)) return 'numbering';
  if (isTotalsRow(label, otherCells)) return 'totals';
  if (otherCells.length > 0) return 'record';
  if (COMMENT_PATTERN.test(label)) return 'comment';
  if (layout.columns.length === 1) return 'record';
  if (entityType === 'items' || entityType === 'services') return 'group';
  if (entityType === 'orders') {
    return cells.indexOf(firstCell) === layout.column_mapping.line_name ? 'record' : 'comment';
  }

  // A client or a supplier needs only a name, whereas a footer holds a label, a date or a count.
  return /[\d:]/.test(label) ? 'comment' : 'record';
}
