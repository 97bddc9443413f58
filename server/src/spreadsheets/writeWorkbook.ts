import type { Response } from 'express';
import { runWorker } from './runWorker';

export interface WorkbookColumn {
  title: string;
  /** In characters. The default fits the title. */
  width?: number;
  /** Shows the column's numbers, which are roubles, with two decimals. */
  isMoney?: boolean;
  /** Writes the column's `YYYY-MM-DD` strings as date cells. */
  isDate?: boolean;
}

export type WorkbookValue = string | number | null;

export interface WorkbookSheet {
  /** Up to 31 characters. */
  name: string;
  columns: WorkbookColumn[];
  rows: WorkbookValue[][];
}

/** Builds an XLSX file in a worker thread. A string never becomes a formula. */
export async function writeWorkbook(sheets: WorkbookSheet[]): Promise<Buffer> {
  return Buffer.from(await runWorker<Uint8Array>('writeWorker.js', sheets));
}

/** `fileName` includes the `.xlsx` extension, which sets the content type. */
export async function sendWorkbook(
  response: Response,
  fileName: string,
  sheets: WorkbookSheet[],
): Promise<void> {
  const bytes = await writeWorkbook(sheets);
  response.attachment(fileName).send(bytes);
}
