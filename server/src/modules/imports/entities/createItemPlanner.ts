import { randomUUID } from 'node:crypto';
import {
  nameSchema,
  shortTextSchema,
  signedQtySchema,
  unitSchema,
} from '@domkrat/core/common/fieldSchemas';
import { formatQuantity } from '@domkrat/core/common/numberFormat';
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
import type { TenantContext } from '../../../context';
import { processInBatches } from '../processInBatches';
import { requireValue, type FieldReader } from '../table/rowReader';
import type { RowPatch } from './bulkStatements';
import type { RowPlan, RowPlanner } from './importer';
import { createItemIndex } from './itemIndex';
import {
  ARCHIVED_RECORD_NOTICE,
  createDuplicateRejection,
  normalizeKey,
  pickChangedValues,
} from './recordMatching';
import { listItemIdsWithMovements, listStoredItems, type StoredItem } from './storedRecords';

type ItemValues = Partial<Omit<StoredItem, 'id' | 'archived'>> & { name: string };

/** `changes.qty` is the opening stock. `newItem` is set when the item does not exist yet. */
export interface ItemWrite extends RowPatch<Partial<ItemValues>> {
  newItem?: StoredItem;
}

const ITEM_DEFAULTS = {
  sku: '',
  barcode: '',
  manufacturer: '',
  storage_location: '',
  category: null,
  unit: 'piece',
  qty: 0,
  min_qty: 0,
  cost: 0,
  archived: false,
} as const;

const optionalUnitSchema = unitSchema.optional();

function readUnit(readField: FieldReader): Unit | undefined {
  const unit = readField('unit', parseUnitCell, unitSchema);
  const qtyUnit = readField('qty', findQuantityUnit, optionalUnitSchema);
  if (unit && qtyUnit && unit !== qtyUnit) {
    throw new RowRejection('Единица в остатке не совпадает со столбцом «Единица»');
  }
  return unit ?? qtyUnit;
}

function readItemValues(readField: FieldReader): ItemValues {
  const { shape } = itemFieldsSchema;

  return {
    name: requireValue(readField('name', parseTextCell, shape.name), 'Не указано наименование'),
    price: readField('price', parseAmountCell, shape.price),
    qty: readField('qty', parseQuantityCell, signedQtySchema),
    unit: readUnit(readField),
    sku: readField('sku', parseCodeCell, shape.sku),
    manufacturer: readField('manufacturer', parseTextCell, shape.manufacturer),
    cost: readField('cost', parseAmountCell, shape.cost),
    barcode: readField('barcode', parseDigitsCell, shape.barcode),
    category: readField('category', parseTextCell, nameSchema),
    min_qty: readField('min_qty', parseQuantityCell, shape.min_qty),
    storage_location: readField('storage_location', parseTextCell, shape.storage_location),
  };
}

function planNewItem(values: ItemValues, groupTitle: string | undefined): RowPlan<ItemWrite> {
  const { name, category = groupTitle } = values;
  const price = requireValue(values.price, 'Для нового товара нужна цена');

  const id = randomUUID();
  const changes = pickChangedValues({ ...values, category }, ITEM_DEFAULTS);
  const newItem = { ...ITEM_DEFAULTS, ...changes, id, name, price };
  return {
    recordId: id,
    isNewRecord: true,
    name,
    values: changes,
    write: { id, changes, newItem },
  };
}

function planItemUpdate(
  values: ItemValues,
  item: StoredItem,
  hasMovements: boolean,
): RowPlan<ItemWrite> {
  const changes = pickChangedValues(values, item);
  const isQtyIgnored = hasMovements && changes.qty !== undefined;
  if (isQtyIgnored) {
    delete changes.qty;
  }
  if (changes.category && normalizeKey(changes.category) === normalizeKey(item.category ?? '')) {
    delete changes.category;
  }

  return {
    recordId: item.id,
    isNewRecord: false,
    name: item.name,
    values: changes,
    notices: [
      item.archived && ARCHIVED_RECORD_NOTICE,
      isQtyIgnored &&
        `Остаток останется ${formatQuantity(item.qty, item.unit)}: по товару уже были движения. Исправить его можно инвентаризацией`,
    ],
    write: { id: item.id, changes },
  };
}

export async function createItemPlanner(context: TenantContext): Promise<RowPlanner<ItemWrite>> {
  const { addItem, findItem } = createItemIndex();
  await processInBatches(await listStoredItems(context), addItem);
  const itemIdsWithMovements = await listItemIdsWithMovements(context);
  const rowNumbersByItemId = new Map<string, number>();

  return ({ rowNumber, groupTitle, readField }) => {
    const values = readItemValues(readField);
    const item = findItem(readField('id', parseTextCell, shortTextSchema), values);

    const firstRowNumber = item && rowNumbersByItemId.get(item.id);
    if (firstRowNumber) {
      throw createDuplicateRejection(firstRowNumber, 'тот же артикул, штрихкод или наименование');
    }

    const plan = item
      ? planItemUpdate(values, item, itemIdsWithMovements.has(item.id))
      : planNewItem(values, groupTitle);
    if ((plan.write.changes.qty ?? 0) < 0) {
      throw new RowRejection('Начальный остаток не может быть отрицательным');
    }

    rowNumbersByItemId.set(plan.recordId, rowNumber);
    if (plan.write.newItem) addItem(plan.write.newItem);
    return plan;
  };
}
