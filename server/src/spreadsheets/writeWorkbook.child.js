// The child process of writeWorkbook.ts, which declares the type of `sheets`.
import { deserialize } from 'node:v8';
import { utils, write } from '@e965/xlsx';

const MONEY_FORMAT = '#,##0.00';
const DATE_FORMAT = 'dd\\.mm\\.yyyy';
// The text format keeps `=1+1` and `00123` as text after the user edits the cell too.
const TEXT_FORMAT = '@';
const MIN_COLUMN_WIDTH = 12;

function buildCell(value, column) {
  if (value === null || value === '') return null;
  if (column?.isDate) return { t: 'd', v: new Date(value), z: DATE_FORMAT };
  if (typeof value === 'string') return { t: 's', v: value, z: TEXT_FORMAT };
  return column?.isMoney ? { t: 'n', v: value, z: MONEY_FORMAT } : { t: 'n', v: value };
}

function buildWorksheet({ columns, rowChunks }) {
  const header = columns.map(({ title }) => title);
  const cellRows = rowChunks.flatMap((bytes) =>
    deserialize(bytes).map((row) => row.map((value, index) => buildCell(value, columns[index]))),
  );

  const worksheet = utils.aoa_to_sheet([header, ...cellRows], { dense: true });
  worksheet['!cols'] = columns.map(({ title, width }) => ({
    wch: width ?? Math.max(MIN_COLUMN_WIDTH, title.length + 2),
  }));
  return worksheet;
}

export default function* writeSheets(sheets) {
  const workbook = utils.book_new();
  for (const sheet of sheets) {
    utils.book_append_sheet(workbook, buildWorksheet(sheet), sheet.name);
  }
  yield write(workbook, { type: 'buffer', bookType: 'xlsx', bookSST: true, compression: true });
}
