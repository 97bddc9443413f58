import {
  parseAmountCell,
  parseQuantityCell,
  type SeparatorRoles,
} from '@domkrat/core/imports/cells/numberCells';
import type { Cell } from '@domkrat/core/imports/cells/textCells';
import { attempt } from 'es-toolkit';
import { AMOUNT_FIELDS } from './columnPatterns';
import { getCell, type NoteColumns } from './findHeaders';
import { compactLabel, getLabelText, getRowText, isNumericCell, type SheetRow } from './sheetRows';
import type { NotePage } from './splitPages';

const VAT_PATTERN = /^(втч|втомчисле|сумма|итого|всего)*ндс/;
const DISCOUNT_PATTERN = /^(втч|сумма|итого)*скидк/;
const NO_VAT_PATTERN = /^без(ндс|налога)|необлагается/;
const COUNT_PATTERN = /^(итого|всего)(мест|наименований|позиций|строк|вес|масса|лист|отпущено)/;
const PAYABLE_PATTERN = /^(итого|всего|сумма)?(понакладной|коплате|сндс|сучетомндс)/;
const AMOUNT_TEXT_PATTERN =
  /(?:сумм[ау](?: документа| накладной| с НДС)?|итого|к оплате)[: ]+(\d+(?: \d{3})*(?:[.,]\d\d?)?)(?!\d)/i;

export interface PrintedTotals {
  total: number | null;
  qty: number | null;
  /** 0 when the document says that it has no VAT. */
  vat: number | null;
  discount: number | null;
  /** A bare «Скидка» row follows the last sum, which may or may not include it. */
  isDiscountAfterTotal: boolean;
}

function findAmountInText(row: SheetRow): Cell | undefined {
  return AMOUNT_TEXT_PATTERN.exec(getRowText(row))?.[1];
}

function findAmountCell(row: SheetRow, columns: NoteColumns): Cell | undefined {
  const cells = row.cells.filter((_cell, index) => !columns.qty?.includes(index));
  return [...cells, getCell(row, columns, ...AMOUNT_FIELDS)].findLast(isNumericCell);
}

/** An unreadable figure is null, like a missing one. `headingRows` can state the total instead. */
export function readTotals(
  { totalRows, columns }: NotePage,
  headingRows: readonly SheetRow[],
  roles: SeparatorRoles,
): PrintedTotals {
  function parseAmount(cell: Cell = ''): number | null {
    return attempt(() => Math.abs(parseAmountCell(cell, roles)))[1];
  }

  const entries = totalRows.map((row) => {
    const label = compactLabel(getLabelText(row));
    const cell = COUNT_PATTERN.test(label) ? undefined : findAmountCell(row, columns);
    return { row, label, amount: parseAmount(cell ?? findAmountInText(row)) };
  });
  const sums = entries.filter(
    ({ label, amount }) =>
      amount !== null &&
      ![VAT_PATTERN, DISCOUNT_PATTERN, NO_VAT_PATTERN].some((pattern) => pattern.test(label)),
  );
  const sum = sums.findLast(({ label }) => PAYABLE_PATTERN.test(label)) ?? sums.at(-1);
  const vat = entries.find(({ label }) => VAT_PATTERN.test(label))?.amount;

  return {
    total: sum?.amount ?? parseAmount(headingRows.map(findAmountInText).findLast(Boolean)),
    qty: sum ? attempt(() => parseQuantityCell(getCell(sum.row, columns, 'qty'), roles))[1] : null,
    vat: vat ?? (entries.some(({ label }) => NO_VAT_PATTERN.test(label)) ? 0 : null),
    discount: entries.find(({ label }) => DISCOUNT_PATTERN.test(label))?.amount ?? null,
    isDiscountAfterTotal:
      sum !== undefined &&
      !PAYABLE_PATTERN.test(sum.label) &&
      entries.slice(entries.indexOf(sum)).some(({ label }) => label.startsWith('скидк')),
  };
}
