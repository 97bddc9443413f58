import type { ErrorResponse } from '@domkrat/core/api/envelope';
import { RequestError, ValidationError } from '../errors';
import { isWorkerLimitError, runWorker } from './runWorker';

export interface SpreadsheetSheet {
  /** Empty for delimited text. */
  name: string;
  isDelimitedText: boolean;
  /** Includes empty rows, so an index is the row number minus 1. A date cell is `YYYY-MM-DD`. */
  rows: (string | number)[][];
}

type WorkerMessage = { sheets: SpreadsheetSheet[] } | { failure: ErrorResponse['error'] };

/** Parses XLSX, XLS or CSV in a worker thread. Returns up to `rowLimit` rows of each visible sheet. */
export async function readSpreadsheet(
  bytes: Uint8Array,
  rowLimit: number,
): Promise<SpreadsheetSheet[]> {
  const result = await runWorker<WorkerMessage>('readWorker.js', { bytes, rowLimit }).catch(
    (error: unknown) => {
      throw isWorkerLimitError(error)
        ? new RequestError(
            413,
            'spreadsheet_too_large',
            'Parsing exceeded its memory or time limit',
          )
        : error;
    },
  );

  if ('failure' in result) {
    const { code, message, details } = result.failure;
    throw new ValidationError(code, `The file cannot be parsed: ${message}`, details);
  }
  return result.sheets;
}
