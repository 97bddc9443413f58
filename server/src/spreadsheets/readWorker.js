// The worker thread of readSpreadsheet.ts, which declares the type of the posted message.
import { isUtf8 } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { parse } from 'csv-parse/sync';

const WORKBOOK_SIGNATURES = { xlsx: '504b0304', xls: 'd0cf11e0' };
// The comma is last because it also occurs inside names and decimals.
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 50_000;

const { bytes, rowLimit } = workerData;

/** The format `00000` is how 1C and Excel show a numeric code with leading zeros. */
function convertNumber(value, numberFormat = '') {
  return /^0{2,}$/.test(numberFormat) ? String(value).padStart(numberFormat.length, '0') : value;
}

function convertCell(cell) {
  if (cell?.t === 'e') return '#VALUE!';
  if (cell?.v === undefined) return '';
  if (cell.v instanceof Date) return cell.v.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return cell.t === 'n' ? convertNumber(cell.v, cell.z) : String(cell.v);
}

async function readWorkbook(content, type) {
  // Loading SheetJS takes longer than parsing a typical CSV file.
  const { read } = await import('@e965/xlsx');
  const workbook = read(content, {
    type,
    dense: true,
    raw: true,
    sheetRows: rowLimit,
    cellDates: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
  const visibleNames = workbook.SheetNames.filter(
    (_name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
  );

  // Array.from fills the holes that stand for empty rows and cells.
  return visibleNames.map((name) => ({
    name,
    isDelimitedText: false,
    rows: Array.from(workbook.Sheets[name]?.['!data'] ?? [], (row) =>
      Array.from(row ?? [], convertCell),
    ),
  }));
}

/** Returns the first delimiter that splits more than half as many lines as the most frequent one. */
function detectDelimiter(text) {
  const lines = text
    .slice(0, DELIMITER_SAMPLE_LENGTH)
    .replace(/"[^"\r\n]*"/g, '')
    .split(/[\r\n]+/);
  const lineCounts = DELIMITERS.map(
    (delimiter) => lines.filter((line) => line.trim().includes(delimiter)).length,
  );
  return (
    DELIMITERS.find((_delimiter, index) => lineCounts[index] > Math.max(...lineCounts) / 2) ?? ';'
  );
}

function readDelimitedText(text) {
  const rows = parse(text, {
    delimiter: detectDelimiter(text),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    to: rowLimit,
  });
  return [{ name: '', isDelimitedText: true, rows }];
}

function readSheets() {
  const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (Object.values(WORKBOOK_SIGNATURES).includes(content.toString('hex', 0, 4))) {
    return readWorkbook(content, 'buffer');
  }

  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1251');
  if (text.includes('\0') || text.startsWith('%PDF')) {
    throw new Error('The content is neither a workbook nor delimited text');
  }
  // Accounting programs save HTML tables and XML spreadsheets with the extension .xls.
  const isMarkup = /^\s*<(\?xml|!doctype|html|table)/i.test(text);
  return isMarkup ? readWorkbook(text.trimStart(), 'string') : readDelimitedText(text);
}

function describeFailure({ code, message, records }) {
  if (code === 'CSV_QUOTE_NOT_CLOSED') {
    return { code: 'spreadsheet_quote_unclosed', message, details: { row_number: records + 1 } };
  }
  const isEncrypted = /password|encrypt/i.test(message);
  return { code: isEncrypted ? 'spreadsheet_encrypted' : 'spreadsheet_unreadable', message };
}

try {
  parentPort.postMessage({ sheets: await readSheets() });
} catch (error) {
  parentPort.postMessage({ failure: describeFailure(error) });
}
