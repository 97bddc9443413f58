import { runChildProcess } from '../childProcesses/runChildProcess';
import type { TenantContext } from '../context';

const SCRIPT_URL = new URL('readSpreadsheet.child.js', import.meta.url);

/** The indexes are inclusive. The value is in the first cell of the range. */
export interface MergedRange {
  firstRowIndex: number;
  lastRowIndex: number;
  firstColumnIndex: number;
  lastColumnIndex: number;
}

export interface SpreadsheetSheet {
  /** Empty for delimited text. */
  name: string;
  isDelimitedText: boolean;
  /** Includes empty rows, so an index is the row number minus 1. A date cell is `YYYY-MM-DD`. */
  rows: (string | number)[][];
  mergedRanges: MergedRange[];
  /** The rows that precede a deeper level of the workbook's outline. */
  parentRowNumbers: number[];
}

/** The next rows or merged ranges of a sheet. */
type SheetChunk = SpreadsheetSheet & { sheetIndex: number };

/** Parses XLSX, XLS or CSV in a child process. Returns up to `rowLimit` rows of each visible sheet. */
export async function readSpreadsheet(
  context: TenantContext,
  bytes: Uint8Array,
  rowLimit: number,
): Promise<SpreadsheetSheet[]> {
  const chunks = await runChildProcess<SheetChunk>(context, SCRIPT_URL, { bytes, rowLimit });

  const sheets: SpreadsheetSheet[] = [];
  for (const { sheetIndex, rows, mergedRanges, parentRowNumbers, ...properties } of chunks) {
    const sheet = (sheets[sheetIndex] ??= {
      ...properties,
      rows: [],
      mergedRanges: [],
      parentRowNumbers: [],
    });
    sheet.rows.push(...rows);
    sheet.mergedRanges.push(...mergedRanges);
    sheet.parentRowNumbers = sheet.parentRowNumbers.concat(parentRowNumbers);
  }
  return sheets;
}
