// The child process of readSpreadsheet.ts, which declares the type of a chunk.
import { fileTypeFromBuffer } from 'file-type';
import yauzl from 'yauzl';
import { assertWithinLimit, BYTES_PER_MEGABYTE, TaskError } from '../childProcesses/childTask.js';
import { decodeText } from '../childProcesses/decodeText.js';
import { parseDelimitedText } from './parseDelimitedText.js';
import { parseWorkbook } from './parseWorkbook.js';

const ARCHIVE_EXTENSIONS = ['xlsx', 'xlsm', 'xltx', 'xltm', 'ods', 'zip'];
const CHUNK_LENGTH = 500;

/** Reads the declared sizes. An archive that understates them reaches the memory limit instead. */
async function assertInflatedSize(content, limits) {
  const archive = await yauzl.fromBufferPromise(content, { decodeStrings: false });

  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    assertWithinLimit(limits, 'inflated_megabytes', byteCount / BYTES_PER_MEGABYTE);
  }
}

async function parseSheets({ bytes, rowLimit }, limits) {
  const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const extension = (await fileTypeFromBuffer(content))?.ext;

  if (ARCHIVE_EXTENSIONS.includes(extension)) {
    await assertInflatedSize(content, limits);
    return parseWorkbook(content, { type: 'buffer', sheetRows: rowLimit });
  }
  if (extension === 'cfb') {
    // The code page applies to an Excel 95 file that declares none.
    return parseWorkbook(content, { type: 'buffer', sheetRows: rowLimit, codepage: 1251 });
  }

  const text = decodeText(content);
  if (extension === 'pdf' || text.includes('\0')) {
    throw new Error('The content is neither a workbook nor delimited text');
  }
  // Accounting programs save HTML tables and XML spreadsheets with the extension .xls.
  return /^\s*<(\?xml|!doctype|html|table)/i.test(text)
    ? parseWorkbook(text.trimStart(), { type: 'string', sheetRows: rowLimit })
    : parseDelimitedText(text, rowLimit);
}

function describeFailure({ code, message: reason, records }) {
  const message = `The file cannot be parsed: ${reason.slice(0, 200)}`;
  if (code === 'CSV_QUOTE_NOT_CLOSED') {
    return { code: 'spreadsheet_quote_unclosed', message, details: { row_number: records + 1 } };
  }
  const isEncrypted = /password|encrypt/i.test(reason);
  return { code: isEncrypted ? 'spreadsheet_encrypted' : 'spreadsheet_unreadable', message };
}

/** Drops the empty cells beyond the column limit. */
function limitRow(cells, limits) {
  assertWithinLimit(limits, 'sheet_columns', cells.findLastIndex((cell) => cell !== '') + 1);
  for (const cell of cells) {
    if (typeof cell === 'string') assertWithinLimit(limits, 'cell_characters', cell.length);
  }
  return cells.slice(0, limits.sheet_columns);
}

/** Cuts the ranges at the limits, so that a caller can iterate over the cells of a range. */
function limitRanges(ranges, rowLimit, limits) {
  return ranges
    .filter((range) => range.firstRowIndex < rowLimit)
    .filter((range) => range.firstColumnIndex < limits.sheet_columns)
    .map((range) => ({
      ...range,
      lastRowIndex: Math.min(range.lastRowIndex, rowLimit - 1),
      lastColumnIndex: Math.min(range.lastColumnIndex, limits.sheet_columns - 1),
    }));
}

export default async function* readSheets(input, limits) {
  const sheets = await parseSheets(input, limits).catch((error) => {
    throw error instanceof TaskError ? error : new TaskError(describeFailure(error));
  });
  let cellCount = 0;

  for (const [sheetIndex, sheet] of sheets.entries()) {
    const emptyChunk = { ...sheet, sheetIndex, rows: [], mergedRanges: [], parentRowNumbers: [] };

    const rows = [];
    for (const cells of sheet.rows) {
      const row = limitRow(cells, limits);
      cellCount += Math.max(row.length, 1);
      assertWithinLimit(limits, 'workbook_cells', cellCount);

      rows.push(row);
      if (rows.length === CHUNK_LENGTH) yield { ...emptyChunk, rows: rows.splice(0) };
    }
    yield { ...emptyChunk, rows, parentRowNumbers: sheet.parentRowNumbers };

    const ranges = limitRanges(sheet.mergedRanges, input.rowLimit, limits);
    for (let index = 0; index < ranges.length; index += CHUNK_LENGTH) {
      yield { ...emptyChunk, mergedRanges: ranges.slice(index, index + CHUNK_LENGTH) };
    }
  }
}
