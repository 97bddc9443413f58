import { parseTextCell } from '@domkrat/core/imports/cells/textCells';
import type { ImportScope } from '@domkrat/core/imports/fields';
import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type FileLayout,
  type ImportOptions,
} from '@domkrat/core/imports/schemas';
import { maxBy } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { RequestError, ValidationError } from '../../../errors';
import { readSpreadsheet } from '../../../spreadsheets/readSpreadsheet';
import { isDeliveryNote } from '../../deliveryNotes/sheets/isDeliveryNote';
import { isColumnNumberRow } from './classifyRow';
import {
  countMatchedFields,
  findHeader,
  MAX_COLUMN_COUNT,
  MAX_HEADER_ROW_NUMBER,
  type Header,
} from './findHeader';
import { resolveColumnMapping } from './resolveColumnMapping';
import { splitNameColumn } from './splitNameColumn';
import { isFilledCell, type Table, type TableRow } from './tableRows';

const MAX_ROW_NUMBER = MAX_HEADER_ROW_NUMBER + MAX_IMPORT_ROW_COUNT;
// Reading past the last allowed row tells a sheet that is too long from one with trailing empty rows.
const READ_ROW_LIMIT = MAX_ROW_NUMBER + 1000;
const EXAMPLE_ROW_COUNT = 200;
const MAX_EXAMPLE_LENGTH = 60;

export function createFileSizeError(): RequestError {
  return new RequestError(
    413,
    'spreadsheet_too_large',
    `The file exceeds ${MAX_IMPORT_BYTE_COUNT} bytes or ${MAX_IMPORT_ROW_COUNT} rows`,
  );
}

function describeColumns({ titles }: Header, rows: TableRow[]): FileLayout['columns'] {
  const sampleRows = rows.slice(0, EXAMPLE_ROW_COUNT).map(({ cells }) => cells);
  const columnCount = Math.max(titles.length, ...sampleRows.map((cells) => cells.length));
  // A row with one cell is usually a group title, which makes a poor example.
  const exampleRows = [
    ...sampleRows.filter(
      (cells) => cells.filter(isFilledCell).length > 1 && !isColumnNumberRow(cells),
    ),
    ...sampleRows,
  ];

  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_value, index) => {
    const example = exampleRows.map((cells) => cells[index] ?? '').find(isFilledCell) ?? '';
    return {
      title: titles[index] ?? '',
      example: parseTextCell(example).slice(0, MAX_EXAMPLE_LENGTH),
    };
  });
}

/** Selects the sheet, finds its header and maps its columns to fields. */
export async function readTable(
  context: TenantContext,
  bytes: Uint8Array,
  scope: ImportScope,
  options: ImportOptions,
): Promise<Table> {
  if (bytes.length > MAX_IMPORT_BYTE_COUNT) {
    throw createFileSizeError();
  }

  const allSheets = await readSpreadsheet(context, bytes, READ_ROW_LIMIT);
  const sheets = allSheets.filter(({ rows }) => rows.some((cells) => cells.some(isFilledCell)));
  const candidates = sheets
    .filter(({ name }) => !options.sheet_name || name === options.sheet_name)
    .map((candidate) => ({ ...candidate, header: findHeader(scope.entityType, candidate.rows) }));
  const sheet = maxBy(candidates, ({ header }) => countMatchedFields(header));
  if (!sheet) {
    throw new ValidationError(
      'spreadsheet_empty',
      'The file or the sheet of sheet_name has no cells',
    );
  }

  const { header, rows: sheetRows } = await splitNameColumn(scope.entityType, sheet);
  const rows = sheetRows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }, index) => index >= header.dataRowIndex && cells.some(isFilledCell));
  const lastRow = rows.at(-1);
  if (!lastRow) {
    throw new ValidationError('spreadsheet_empty', 'The sheet has no rows below its header');
  }
  if (rows.length > MAX_IMPORT_ROW_COUNT || lastRow.rowNumber > MAX_ROW_NUMBER) {
    throw createFileSizeError();
  }

  const columns = describeColumns(header, rows);
  const isNote = scope.entityType === 'items' && isDeliveryNote(sheet.rows);
  const layout = {
    sheet_name: sheet.name,
    sheet_names: sheets.map(({ name }) => name),
    columns,
    is_delivery_note: isNote,
    ...resolveColumnMapping(
      scope,
      { columns, rows, matches: header.matches, isDeliveryNote: isNote },
      options.column_mapping,
    ),
  };
  if (layout.unresolved_fields.length > 0) {
    throw new ValidationError(
      'column_mapping_required',
      `No column or several columns match ${layout.unresolved_fields.join(', ')}; set column_mapping`,
      layout,
    );
  }

  const headerCells = sheetRows[header.dataRowIndex - 1] ?? [];
  return {
    layout,
    headerCells,
    isDelimitedText: sheet.isDelimitedText,
    rows,
    parentRowNumbers: new Set(sheet.parentRowNumbers),
  };
}
