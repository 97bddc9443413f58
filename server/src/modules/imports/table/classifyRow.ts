import { parseTextCell } from '@domkrat/core/imports/cells/textCells';
import type { ImportEntityType } from '@domkrat/core/imports/fields';
import { isEqual } from 'es-toolkit';
import { isFilledCell, type Table, type TableRow } from './readTable';

export type RowKind = 'record' | 'header' | 'totals' | 'group' | 'comment';

const TOTALS_PATTERN = /^(итого?|всего|общий итог|подытог)(?!\p{L})/iu;
const COMMENT_PATTERN = /^(#|\/\/|[^\p{L}\d]+$)|:\s*\S/u;

function isTotalsRow(label: string, otherTexts: string[]): boolean {
  // Total is also a brand of oil, so that label counts only in a row without other words.
  return (
    TOTALS_PATTERN.test(label) ||
    (/^total:?$/i.test(label) && !otherTexts.some((text) => /\p{L}/u.test(text)))
  );
}

/** `label` is the text of the row's first filled cell. */
export function classifyRow(
  entityType: ImportEntityType,
  { headerCells, layout }: Table,
  { cells }: TableRow,
): { kind: RowKind; label: string } {
  const [firstCell = '', ...otherCells] = cells.filter(isFilledCell);
  const label = parseTextCell(firstCell);

  if (isEqual(cells, headerCells)) return { kind: 'header', label };
  if (isTotalsRow(label, otherCells.map(String))) return { kind: 'totals', label };
  if (otherCells.length > 0) return { kind: 'record', label };
  if (COMMENT_PATTERN.test(label)) return { kind: 'comment', label };
  if (layout.columns.length === 1) return { kind: 'record', label };
  if (entityType !== 'clients') return { kind: 'group', label };

  // A client needs only a name, whereas a footer holds a date, a count or a page number.
  return { kind: /\d/.test(label) ? 'comment' : 'record', label };
}
