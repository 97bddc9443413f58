import { setImmediate } from 'node:timers/promises';
import { serialize } from 'node:v8';
import { chunk } from 'es-toolkit';
import type { Response } from 'express';
import { runChildProcess } from '../childProcesses/runChildProcess';
import type { TenantContext } from '../context';

const SCRIPT_URL = new URL('writeWorkbook.child.js', import.meta.url);
const ROWS_PER_CHUNK = 500;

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

type SerializedSheet = Omit<WorkbookSheet, 'rows'> & { rowChunks: Buffer[] };

/** Sending all rows to the child as values would serialise them without yielding to other requests. */
async function serializeSheet({ rows, ...properties }: WorkbookSheet): Promise<SerializedSheet> {
  const rowChunks: Buffer[] = [];
  for (const rowChunk of chunk(rows, ROWS_PER_CHUNK)) {
    rowChunks.push(serialize(rowChunk));
    await setImmediate();
  }
  return { ...properties, rowChunks };
}

/**
 * Calls `loadSheets` in the organisation's turn and builds an XLSX file in a child process. A string
 * never becomes a formula. `fileName` includes the `.xlsx` extension, which sets the content type.
 */
export function sendWorkbook(
  context: TenantContext,
  response: Response,
  fileName: string,
  loadSheets: () => Promise<WorkbookSheet[]>,
): Promise<void> {
  return context.services.importExportQueue.runTask(context.organisation.id, async () => {
    if (response.closed) return;

    const sheets = await Promise.all((await loadSheets()).map(serializeSheet));
    const chunks = await runChildProcess<Uint8Array>(context, SCRIPT_URL, sheets);
    response.attachment(fileName).send(Buffer.concat(chunks));
  });
}
