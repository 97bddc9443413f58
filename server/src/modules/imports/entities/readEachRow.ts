import { RowRejection } from '@domkrat/core/imports/RowRejection';
import type { ImportRow } from './importer';

/** Reads the later rows of a record. A rejection names its row and rejects the whole record. */
export function readEachRow<Values>(
  rows: ImportRow[],
  readRow: (row: ImportRow) => Values,
): Values[] {
  return rows.map((row) => {
    try {
      return readRow(row);
    } catch (error) {
      if (!(error instanceof RowRejection)) throw error;
      throw new RowRejection(
        `Ошибка в строке ${row.rowNumber} этой же записи. ${error.message}`,
        error.code,
      );
    }
  });
}
