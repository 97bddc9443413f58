import type { Cell } from '@domkrat/core/imports/cells/textCells';
import type { ImportEntityType } from '@domkrat/core/imports/fields';
import { takeRightWhile } from 'es-toolkit';
import { mapInBatches } from '../../../spreadsheets/processInBatches';
import { findHeader, matchColumn, type Header } from './findHeader';

interface SheetContent {
  header: Header;
  rows: Cell[][];
}

/** Splits from the right, because a name can contain commas. */
function splitCell(cell: Cell, addedCount: number): Cell[] {
  const parts = String(cell).split(/,(?: |$)/);
  return parts.length > addedCount
    ? [parts.slice(0, -addedCount).join(', '), ...parts.slice(-addedCount)]
    : [cell, ...new Array<Cell>(addedCount).fill('')];
}

/** Converts a column of a 1С report such as «Номенклатура, Артикул, Ед. изм.» into a column for each field. */
export async function splitNameColumn(
  entityType: ImportEntityType,
  sheet: SheetContent,
): Promise<SheetContent> {
  const titleCells = sheet.rows[sheet.header.dataRowIndex - 1] ?? [];
  const index = titleCells.findIndex((cell) => /^номенклатура, /i.test(String(cell)));
  const addedTitles = takeRightWhile(
    String(titleCells[index] ?? '')
      .split(', ')
      .slice(1),
    (title) => matchColumn(entityType, [title], index) !== undefined,
  );
  if (addedTitles.length === 0) {
    return sheet;
  }

  const rows = await mapInBatches(sheet.rows, (cells) =>
    cells.toSpliced(index, 1, ...splitCell(cells[index] ?? '', addedTitles.length)),
  );
  return { rows, header: findHeader(entityType, rows) };
}
