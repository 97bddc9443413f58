import { convertToRoubles, multiplyAmount } from '@domkrat/core/common/money';
import type { PrintedLine } from '@domkrat/core/deliveryNotes/schemas';
import { findQuantityUnit, type SeparatorRoles } from '@domkrat/core/imports/cells/numberCells';
import { findUnit, type Cell } from '@domkrat/core/imports/cells/textCells';
import { createLineValueReader, readOrigin, readText } from '../noteValues';
import { AMOUNT_FIELDS, MONEY_FIELDS } from './columnPatterns';
import { getCell, type NoteColumns } from './findHeaders';
import { isNumericCell, type SheetRow } from './sheetRows';
import type { NotePage } from './splitPages';

export const VAT_RATES = [0, 5, 7, 10, 18, 20, 22];

const SERVICE_PATTERN =
  /^(доставка|услуг[аи]|(транспортн|экспедиц|курьерск)\S+ (услуг|расход|доставк)|организация доставки)/i;

/** `line.total` is as printed in the column of `moneyField`, so it can lack VAT. */
export interface SheetLine {
  line: PrintedLine;
  moneyField: (typeof MONEY_FIELDS)[number];
  vat: number | undefined;
  vatRate: number | undefined;
}

/** Reads `20`, `20%`, `0.2` or `Без НДС`. */
function findVatRate(cell: Cell): number | undefined {
  const text = readText(cell).replace(',', '.');
  if (/^без/i.test(text)) return 0;

  const value = Number(/^([\d.]+) ?(%|\/1\d\d)?$/.exec(text)?.[1]);
  return VAT_RATES.find((rate) => rate === value || rate / 100 === value);
}

/** A column titled «НДС» holds either rates or amounts. */
function resolveVatColumn({ columns, lineRows }: NotePage): NoteColumns {
  const holdsRates = lineRows
    .map((row) => getCell(row, columns, 'vat'))
    .every((cell) => cell === '' || findVatRate(cell) !== undefined);

  return holdsRates && !columns.vatRate
    ? { ...columns, vatRate: columns.vat, vat: columns.vat?.slice(1) }
    : columns;
}

function readLine(row: SheetRow, columns: NoteColumns, roles: SeparatorRoles): SheetLine {
  const { readQuantity, readAmount, readCode } = createLineValueReader(row.rowNumber, roles);
  const qtyCell = getCell(row, columns, 'qty');
  const vatCell = getCell(row, columns, 'vat');
  const barcode = readText(getCell(row, columns, 'barcode'));

  const sku = readCode(columns.sku?.map((index) => row.cells[index]).find(readText) ?? '');
  const name = readText(getCell(row, columns, 'name')) || sku;
  const isService = SERVICE_PATTERN.test(name);
  const qty = isService && qtyCell === '' ? 1 : readQuantity(qtyCell);

  const moneyField = MONEY_FIELDS.find((field) => getCell(row, columns, field) !== '') ?? 'amount';
  const amount = readAmount(getCell(row, columns, moneyField));
  const isLineAmount = AMOUNT_FIELDS.some((field) => field === moneyField);

  return {
    line: {
      name,
      sku,
      barcode: /^\d{8,14}$/.test(barcode) ? barcode : '',
      manufacturer: readText(getCell(row, columns, 'manufacturer')),
      unit: findUnit(readText(getCell(row, columns, 'unit'))) ?? findQuantityUnit(qtyCell) ?? null,
      qty,
      total: isLineAmount ? amount : readAmount(convertToRoubles(multiplyAmount(amount, qty))),
      is_service: isService,
      is_marked: false,
      ...readOrigin(
        getCell(row, columns, 'countryCode'),
        getCell(row, columns, 'customsDeclaration'),
      ),
    },
    moneyField,
    vat: isNumericCell(vatCell) ? readAmount(vatCell) : undefined,
    vatRate: findVatRate(getCell(row, columns, 'vatRate')),
  };
}

export function readLines(page: NotePage, roles: SeparatorRoles): SheetLine[] {
  const columns = resolveVatColumn(page);
  return page.lineRows.map((row) => readLine(row, columns, roles));
}
