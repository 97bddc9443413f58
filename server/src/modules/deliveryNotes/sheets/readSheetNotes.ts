import type { LocalDate } from '@domkrat/core/common/localTime';
import type {
  NoteColumnMapping,
  NoteOptions,
  PrintedNote,
} from '@domkrat/core/deliveryNotes/schemas';
import { resolveSeparatorRoles } from '@domkrat/core/imports/cells/numberCells';
import type { FileLayout } from '@domkrat/core/imports/schemas';
import { MAX_SUPPLY_LINE_COUNT } from '@domkrat/core/suppliers/schemas';
import { isEqual, mapValues, maxBy, sumBy, uniqWith } from 'es-toolkit';
import { ValidationError } from '../../../errors';
import type { SpreadsheetSheet } from '../../../spreadsheets/readSpreadsheet';
import {
  createLengthError,
  createUnsupportedError,
  MAX_CHARACTER_COUNT,
  MAX_FILLED_CELL_COUNT,
  MAX_SHEET_ROW_COUNT,
} from '../noteErrors';
import { readDate } from '../noteValues';
import { MONEY_FIELDS } from './columnPatterns';
import { describeLayout } from './describeLayout';
import { findHeaders, getCell, type NoteHeader } from './findHeaders';
import { groupPages, type NotePages } from './groupPages';
import { readLines } from './readLines';
import { readSeller } from './readSeller';
import { readTitle } from './readTitle';
import { readTotals } from './readTotals';
import { resolveLineTotals } from './resolveLineTotals';
import { listFilledCells, listFilledRows, type SheetRow } from './sheetRows';
import { countLineNumbers, splitPages } from './splitPages';

/** The table starts at the first row that has numbers in the chosen columns. */
function buildMappedHeaders(rows: readonly SheetRow[], mapping: NoteColumnMapping): NoteHeader[] {
  const { total, ...otherFields } = mapping;
  const columns = mapValues({ ...otherFields, amount: total }, (index) =>
    typeof index === 'number' ? [index] : undefined,
  );

  const startIndex = rows.findIndex((row) => countLineNumbers(row, columns) === 2);
  return startIndex < 0 ? [] : [{ startIndex, endIndex: startIndex, columns }];
}

function readNote(pages: NotePages, options: NoteOptions, today: LocalDate): PrintedNote {
  if (sumBy(pages, ({ lineRows }) => lineRows.length) > MAX_SUPPLY_LINE_COUNT) {
    throw createLengthError();
  }

  const numberCells = pages.flatMap(({ lineRows, columns }) =>
    lineRows.flatMap((row) =>
      (['qty', 'vat', ...MONEY_FIELDS] as const).map((field) => getCell(row, columns, field)),
    ),
  );
  const roles = resolveSeparatorRoles(numberCells, options.decimal_separator);
  const lines = pages.flatMap((page) => readLines(page, roles));

  const [{ headingRows, isFirstOnSheet }] = pages;
  const title = readTitle(headingRows);
  // A later heading starts with the totals of the previous document.
  const totals = readTotals(pages.at(-1) ?? pages[0], isFirstOnSheet ? headingRows : [], roles);
  // Only the total shows whether the figure is an amount and whether the lines already include it.
  if (totals.discount && (totals.total === null || totals.isDiscountAfterTotal)) {
    throw createUnsupportedError('discount_without_total');
  }

  return {
    kind: title.kind,
    invoice_no: title.number,
    invoice_date: readDate(title.date, today),
    ...readSeller(headingRows),
    printed_qty: totals.qty,
    ...resolveLineTotals(lines, totals),
  };
}

function assertSupportedSize(sheets: readonly { rows: SheetRow[] }[]): void {
  const rowCount = sumBy(sheets, ({ rows }) => rows.at(-1)?.rowNumber ?? 0);
  if (rowCount > MAX_SHEET_ROW_COUNT) {
    throw createLengthError();
  }

  let cellCount = 0;
  let characterCount = 0;
  for (const row of sheets.flatMap(({ rows }) => rows)) {
    const cells = listFilledCells(row.cells);
    cellCount += cells.length;
    characterCount += sumBy(cells, (cell) => String(cell).length);
    if (cellCount > MAX_FILLED_CELL_COUNT || characterCount > MAX_CHARACTER_COUNT) {
      throw createLengthError();
    }
  }
}

/** Reads every document of every sheet. `layout` and `column_mapping` concern the longest sheet. */
export function readSheetNotes(
  allSheets: readonly Pick<SpreadsheetSheet, 'name' | 'rows'>[],
  options: NoteOptions,
  today: LocalDate,
): { notes: PrintedNote[]; layout: FileLayout } {
  const filledSheets = allSheets
    .map(({ name, rows }) => ({ name, rows: listFilledRows(rows) }))
    .filter(({ rows }) => rows.length > 0);
  const sheets = filledSheets.filter(({ name }) => name === (options.sheet_name ?? name));
  const mainSheet = maxBy(sheets, ({ rows }) => rows.length);
  if (!mainSheet) {
    throw new ValidationError(
      'spreadsheet_empty',
      'The file or the sheet of sheet_name has no cells',
    );
  }
  assertSupportedSize(sheets);

  const layout = {
    sheet_name: mainSheet.name,
    sheet_names: filledSheets.map(({ name }) => name),
    ...describeLayout(mainSheet.rows),
  };
  const pages = options.column_mapping
    ? splitPages(mainSheet.rows, buildMappedHeaders(mainSheet.rows, options.column_mapping))
    : sheets.flatMap(({ rows }) => splitPages(rows, findHeaders(rows)));
  if (pages.length === 0 && !options.column_mapping && layout.columns.length > 0) {
    throw new ValidationError(
      'column_mapping_required',
      'No header names the columns name, qty and total or price; set column_mapping',
      layout,
    );
  }

  const notes = groupPages(pages).map((notePages) => readNote(notePages, options, today));
  if (notes.length === 0) {
    throw createUnsupportedError('no_lines');
  }
  // A printed form often holds one copy for each party.
  return { notes: uniqWith(notes, isEqual), layout };
}
