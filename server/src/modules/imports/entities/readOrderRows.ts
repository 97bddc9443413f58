import {
  amountSchema,
  localDateSchema,
  nameSchema,
  notesSchema,
  positiveQtySchema,
  shortTextSchema,
  unitSchema,
} from '@domkrat/core/common/fieldSchemas';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { divideAmount, multiplyAmount } from '@domkrat/core/common/money';
import { parsePastDateCell, removeTimeOfDay } from '@domkrat/core/imports/cells/dateCells';
import { parseAmountCell, parseQuantityCell } from '@domkrat/core/imports/cells/numberCells';
import {
  parseCodeCell,
  parseLineKindCell,
  parseMultilineCell,
  parseTextCell,
  parseUnitCell,
} from '@domkrat/core/imports/cells/textCells';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import { MAX_LINE_COUNT } from '@domkrat/core/orders/inputSchemas';
import { LINE_KINDS } from '@domkrat/core/orders/schemas';
import { calculateLineTotal } from '@domkrat/core/orders/totals';
import { compact, sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { ImportedLine } from '../../balances/importedOrders';
import { requireValue, validateValue } from '../table/rowReader';
import type { ImportRow, RecordKeyReader } from './importer';
import { readPhones, readVehicleValues, type VehicleValues } from './readClientRow';
import { readEachRow } from './readEachRow';

const DEFAULT_LINE_NAME = 'Работы и запчасти';
const IDENTITY_FIELDS = ['order_number', 'date', 'name', 'phone', 'plate', 'vin'] as const;
const lineKindSchema = z.enum(LINE_KINDS);

export interface OrderValues {
  order_number: string | undefined;
  date: LocalDate;
  name: string | undefined;
  phones: string[];
  vehicle: VehicleValues;
  complaint: string | undefined;
  notes: string | undefined;
  lines: ImportedLine[];
  total: number;
}

/** The rows of an order repeat its number, date and client, or leave them empty below its first row. */
export function createOrderKeyReader(): RecordKeyReader {
  let orderTexts: string[] = [];

  return ({ readText }) => {
    const texts = IDENTITY_FIELDS.map((field) => removeTimeOfDay(readText(field)));
    if (texts.some((text, index) => text !== '' && text !== orderTexts[index])) {
      orderTexts = texts;
    }
    return orderTexts.join('\n');
  };
}

/** Returns the lowest price at which `qty` costs at least `total`. */
function calculateCoveringPrice(total: number, qty: number): number {
  const price = divideAmount(total, qty);
  return validateValue(multiplyAmount(price, qty) < total ? price + 1 : price, amountSchema);
}

/** A total below the price times the quantity is stored as a discount, so that it stays exact. */
function readLine(
  { readField, columnTitles }: ImportRow,
  { isOnlyRow, hasNamedLines }: { isOnlyRow: boolean; hasNamedLines: boolean },
): ImportedLine | undefined {
  const holdsOrderTotal = !isOnlyRow && /заказ/i.test(columnTitles.total ?? '');
  const name = readField('line_name', parseTextCell, nameSchema);
  const sku = readField('sku', parseCodeCell, shortTextSchema);
  const qty = readField('qty', parseQuantityCell, positiveQtySchema) ?? 1;
  const listedPrice = readField('price', parseAmountCell, amountSchema);
  const total = holdsOrderTotal ? undefined : readField('total', parseAmountCell, amountSchema);

  // Beside named lines, a row without a name is the heading or the subtotal of the order.
  if (!name && (hasNamedLines || !(total ?? listedPrice))) {
    return undefined;
  }
  if (holdsOrderTotal) {
    requireValue(listedPrice, 'В заказе несколько строк: укажите цену или сумму каждой');
  }

  const price = listedPrice ?? calculateCoveringPrice(total ?? 0, qty);
  const discountAmount = total === undefined ? 0 : multiplyAmount(price, qty) - total;
  if (discountAmount < 0) {
    throw new RowRejection('Сумма больше, чем цена, умноженная на количество');
  }
  return {
    kind: readField('line_kind', parseLineKindCell, lineKindSchema) ?? (sku ? 'goods' : 'service'),
    name: name ?? DEFAULT_LINE_NAME,
    sku,
    qty,
    unit: readField('unit', parseUnitCell, unitSchema),
    price,
    discount_amount: discountAmount,
  };
}

export function readOrderRows(
  row: ImportRow,
  laterRows: ImportRow[],
  today: LocalDate,
): OrderValues {
  const { readField } = row;
  const layout = {
    isOnlyRow: laterRows.length === 0,
    hasNamedLines: [row, ...laterRows].some(({ readText }) => readText('line_name') !== ''),
  };
  const lines = compact([
    readLine(row, layout),
    ...readEachRow(laterRows, (laterRow) => readLine(laterRow, layout)),
  ]);
  if (lines.length > MAX_LINE_COUNT) {
    throw new RowRejection(`В заказе больше ${MAX_LINE_COUNT} строк`);
  }

  return {
    order_number: readField('order_number', parseCodeCell, shortTextSchema),
    date: requireValue(
      readField('date', (cell) => parsePastDateCell(cell, today), localDateSchema),
      'Не указана дата заказа',
    ),
    name: readField('name', parseTextCell, nameSchema),
    phones: readPhones(readField),
    vehicle: readVehicleValues(readField),
    complaint: readField('complaint', parseMultilineCell, notesSchema),
    notes: readField('notes', parseMultilineCell, notesSchema),
    lines,
    total: validateValue(
      sumBy(lines, (line) => calculateLineTotal({ ...line, discount_pct: 0 })),
      amountSchema,
    ),
  };
}
