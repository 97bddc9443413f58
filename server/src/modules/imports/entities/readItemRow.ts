import {
  amountSchema,
  nameSchema,
  signedQtySchema,
  unitSchema,
} from '@domkrat/core/common/fieldSchemas';
import { divideAmount } from '@domkrat/core/common/money';
import type { Unit } from '@domkrat/core/common/quantity';
import {
  findQuantityUnit,
  parseAmountCell,
  parseQuantityCell,
} from '@domkrat/core/imports/cells/numberCells';
import {
  parseCodeCell,
  parseDigitsCell,
  parseTextCell,
  parseUnitCell,
} from '@domkrat/core/imports/cells/textCells';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import { itemFieldsSchema } from '@domkrat/core/stock/schemas';
import { requireValue, validateValue, type FieldReader } from '../table/rowReader';
import type { StoredItem } from './storedRecords';

export type ItemValues = Partial<Omit<StoredItem, 'id' | 'archived'>> & { name: string };

const optionalUnitSchema = unitSchema.optional();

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

export function readItemValues(readField: FieldReader): ItemValues {
  const { shape } = itemFieldsSchema;
  const qty = readField('qty', parseQuantityCell, signedQtySchema);

  return {
    name: requireValue(readField('name', parseTextCell, shape.name), 'Не указано наименование'),
    price: readField('price', parseAmountCell, shape.price),
    qty,
    unit: readUnit(readField),
    sku: readField('sku', parseCodeCell, shape.sku),
    manufacturer: readField('manufacturer', parseTextCell, shape.manufacturer),
    cost: readCost(readField, qty),
    barcode: readField('barcode', parseDigitsCell, shape.barcode),
    category: readField('category', parseTextCell, nameSchema),
    min_qty: readField('min_qty', parseQuantityCell, shape.min_qty),
    storage_location: readField('storage_location', parseTextCell, shape.storage_location),
  };
}
