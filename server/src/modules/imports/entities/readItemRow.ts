import {
  amountSchema,
  nameSchema,
  signedQtySchema,
  unitSchema,
} from '@domkrat/core/common/fieldSchemas';
import { divideAmount, multiplyAmount } from '@domkrat/core/common/money';
import { sumQuantities, type Unit } from '@domkrat/core/common/quantity';
import {
  findQuantityUnit,
  isInexactQuantity,
  parseAmountCell,
  parseQuantityCell,
} from '@domkrat/core/imports/cells/numberCells';
import {
  omitPlaceholder,
  parseCodeCell,
  parseDigitsCell,
  parseTextCell,
  parseUnitCell,
} from '@domkrat/core/imports/cells/textCells';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import { itemFieldsSchema } from '@domkrat/core/stock/schemas';
import { sumBy } from 'es-toolkit';
import { quoteCell, requireValue, validateValue, type FieldReader } from '../table/rowReader';
import type { ImportRow } from './importer';
import { readEachRow } from './readEachRow';
import type { StoredItem } from './storedRecords';

export type ItemValues = Partial<Omit<StoredItem, 'id' | 'archived'>> & { name: string };

const ROUBLE_PATTERN = /^(₽|р\.?$|руб|рос|ru[br]|643|810)/i;
const optionalUnitSchema = unitSchema.optional();
const optionalCodeSchema = itemFieldsSchema.shape.sku.optional();

function readUnit(readField: FieldReader): Unit | undefined {
  const unit = readField('unit', parseUnitCell, unitSchema);
  const qtyUnit = readField('qty', findQuantityUnit, optionalUnitSchema);
  if (unit && qtyUnit && unit !== qtyUnit) {
    throw new RowRejection('Единица в остатке не совпадает со столбцом «Единица»');
  }
  return unit ?? qtyUnit;
}

function readCost(readField: FieldReader, qty = 0): number | undefined {
  const cost = readField('cost', parseAmountCell, amountSchema);
  if (cost !== undefined || qty <= 0) {
    return cost;
  }

  const totalCost = readField('total_cost', parseAmountCell, amountSchema);
  return totalCost === undefined
    ? undefined
    : validateValue(divideAmount(totalCost, qty), amountSchema);
}

function readRowValues({ readField, readText }: ImportRow): ItemValues {
  const currency = readText('currency');
  if (currency && !ROUBLE_PATTERN.test(currency)) {
    throw new RowRejection(`Валюта: ${quoteCell(currency)}. Укажите цену в рублях`);
  }

  const { shape } = itemFieldsSchema;
  const qty = isInexactQuantity(readText('qty'))
    ? undefined
    : readField('qty', parseQuantityCell, signedQtySchema);

  return {
    name: requireValue(readField('name', parseTextCell, shape.name), 'Не указано наименование'),
    price: readField('price', parseAmountCell, shape.price),
    qty,
    unit: readUnit(readField),
    sku: readField('sku', (cell) => omitPlaceholder(parseCodeCell(cell)), optionalCodeSchema),
    manufacturer: readField('manufacturer', parseTextCell, shape.manufacturer),
    cost: readCost(readField, qty),
    barcode: readField(
      'barcode',
      (cell) => omitPlaceholder(parseDigitsCell(cell)),
      optionalCodeSchema,
    ),
    category: readField('category', parseTextCell, nameSchema),
    min_qty: readField('min_qty', parseQuantityCell, shape.min_qty),
    storage_location: readField('storage_location', parseTextCell, shape.storage_location),
  };
}

/** Sums the quantities and averages the costs by quantity. The other values are the first row's. */
function combineValues(firstValues: ItemValues, allValues: ItemValues[]): ItemValues {
  const lots = allValues.flatMap(({ qty = 0, cost }) => (qty > 0 && cost ? [{ qty, cost }] : []));
  const totalCost = sumBy(lots, ({ qty, cost }) => multiplyAmount(cost, qty));

  return {
    ...firstValues,
    price: allValues.find(({ price }) => price !== undefined)?.price,
    qty: validateValue(sumQuantities(allValues.map(({ qty = 0 }) => qty)), signedQtySchema),
    cost:
      lots.length > 0
        ? divideAmount(totalCost, sumQuantities(lots.map(({ qty }) => qty)))
        : firstValues.cost,
  };
}

/** Reads an item from its row, and from `laterRows` that list it for other warehouses. */
export function readItemRows(
  row: ImportRow,
  laterRows: ImportRow[],
): { values: ItemValues; notices: string[] } {
  const values = readRowValues(row);
  const notices = [row, ...laterRows]
    .map(({ readText }) => readText('qty'))
    .filter(isInexactQuantity)
    .map((text) => `Остаток ${quoteCell(text)} не загружен: нужно точное число`);
  if (laterRows.length === 0) {
    return { values, notices };
  }

  const allValues = [values, ...readEachRow(laterRows, readRowValues)];
  const combinedValues = combineValues(values, allValues);
  notices.push(`Остаток сложен из нескольких строк этого товара: их ${allValues.length}`);
  if (allValues.some(({ price }) => price !== undefined && price !== combinedValues.price)) {
    notices.push('В строках этого товара разные цены: взята первая');
  }
  return { values: combinedValues, notices };
}
