import { AMOUNT_FIELDS, MONEY_FIELDS, PRICE_FIELDS } from './columnPatterns';
import { getCell, type NoteColumns, type NoteHeader } from './findHeaders';
import {
  compactLabel,
  getLabelText,
  getRowText,
  isColumnNumberRow,
  isNumericCell,
  type SheetRow,
} from './sheetRows';

const TOTALS_PATTERN =
  /^(итого?|всего|подытог|общ(ая|ий) (сумма|стоимость|итог)|к оплате|(на )?сумм[ау]|ндс|в т\. ?ч|в том числе|без (ндс|налога)|скидка|total(?=[^\p{L}]*$))(?!\p{L})/iu;
const CLOSING_PATTERN = /^всего(понакладной|коплате)/;

/** The rows around one header. */
export interface NotePage {
  columns: NoteColumns;
  isFirstOnSheet: boolean;
  /** The rows between the previous page's last line and the header. */
  headingRows: SheetRow[];
  lineRows: SheetRow[];
  /** The totals below the last line. */
  totalRows: SheetRow[];
  /** The page ends with the total of a whole document. */
  isClosed: boolean;
}

function isTotalsRow(row: SheetRow, columns: NoteColumns): boolean {
  const isUnlabelledSum =
    isNumericCell(getCell(row, columns, ...AMOUNT_FIELDS)) &&
    (['name', 'sku', 'lineNumber', ...PRICE_FIELDS] as const).every(
      (field) => getCell(row, columns, field) === '',
    );
  // The name of a numbered or priced line, such as «Total 9000», is not a label.
  const isNumberedOrPriced = (['lineNumber', 'sku', ...PRICE_FIELDS] as const).some((field) =>
    isNumericCell(getCell(row, columns, field)),
  );
  const label = isNumberedOrPriced ? getRowText(row) : getLabelText(row);
  return isUnlabelledSum || TOTALS_PATTERN.test(label);
}

/** Counts the quantity and the amount. A line with neither is blank or was not shipped. */
export function countLineNumbers(row: SheetRow, columns: NoteColumns): number {
  const cells = [getCell(row, columns, 'qty'), getCell(row, columns, ...MONEY_FIELDS)];
  return cells.filter((cell) => isNumericCell(cell) && /[1-9]/.test(String(cell))).length;
}

function readBody(
  rows: readonly SheetRow[],
  columns: NoteColumns,
): Pick<NotePage, 'lineRows' | 'totalRows' | 'isClosed'> {
  const lineRows: SheetRow[] = [];
  let totalRows: SheetRow[] = [];

  for (const row of rows) {
    if (isColumnNumberRow(row, getCell(row, columns, 'name'))) continue;

    if (isTotalsRow(row, columns)) {
      totalRows.push(row);
      if (CLOSING_PATTERN.test(compactLabel(getLabelText(row)))) {
        return { lineRows, totalRows, isClosed: true };
      }
      continue;
    }

    // Among the lines, a named row with one number is a damaged line. Below a total it is a signature.
    const isAmongLines = totalRows.length === 0 && getCell(row, columns, 'name', 'sku') !== '';
    if (countLineNumbers(row, columns) >= (isAmongLines ? 1 : 2)) {
      lineRows.push(row);
      totalRows = [];
    }
  }
  return { lineRows, totalRows, isClosed: false };
}

export function splitPages(rows: readonly SheetRow[], headers: readonly NoteHeader[]): NotePage[] {
  let headingIndex = 0;

  return headers.map(({ startIndex, endIndex, columns }, index) => {
    const headingRows = rows.slice(headingIndex, startIndex);
    const body = readBody(rows.slice(endIndex, headers[index + 1]?.startIndex), columns);

    const lastRow = (body.isClosed ? body.totalRows : body.lineRows).at(-1);
    headingIndex = lastRow ? rows.indexOf(lastRow, endIndex) + 1 : endIndex;
    return { ...body, columns, headingRows, isFirstOnSheet: index === 0 };
  });
}
