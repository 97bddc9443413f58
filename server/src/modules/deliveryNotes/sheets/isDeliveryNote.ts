import type { Cell } from '@domkrat/core/imports/cells/textCells';
import { findHeaders } from './findHeaders';
import { readTitle } from './readTitle';
import { listFilledRows } from './sheetRows';

const SAMPLE_ROW_COUNT = 100;

/** Tells a delivery note from a stock list: it has a document number or the columns of a tax form. */
export function isDeliveryNote(sheetRows: readonly Cell[][]): boolean {
  const rows = listFilledRows(sheetRows.slice(0, SAMPLE_ROW_COUNT));
  const [header] = findHeaders(rows);
  if (!header) {
    return false;
  }

  const { netAmount, vatRate, grossAmount } = header.columns;
  const { number } = readTitle(rows.slice(0, header.startIndex));
  return Boolean(number || (netAmount && vatRate && grossAmount));
}
