import { randomUUID } from 'node:crypto';
import { shortTextSchema } from '@domkrat/core/common/fieldSchemas';
import { formatQuantity } from '@domkrat/core/common/numberFormat';
import { parseTextCell } from '@domkrat/core/imports/cells/textCells';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import type { TenantContext } from '../../../context';
import { requireValue } from '../table/rowReader';
import type { RowPlan, RowPlanner } from './importer';
import { createItemIndex } from './itemIndex';
import { readItemValues, type ItemValues } from './readItemRow';
import {
  ARCHIVED_RECORD_NOTICE,
  createDuplicateRejection,
  normalizeKey,
  pickChangedValues,
} from './recordMatching';
import type { RowPatch } from './rowPatches';
import { listItemIdsWithMovements, readStoredItemPages, type StoredItem } from './storedRecords';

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

/** Unless its title says «цена», a cost column can hold the total of the row, as in 1С reports. */
function assertUnitCost({ cost = 0, qty = 0 }: ItemValues, price: number, columnTitle = ''): void {
  if (!/цена/i.test(columnTitle) && cost > price && cost <= price * qty) {
    throw new RowRejection(
      'Закупочная цена выше цены продажи. Если это сумма за весь остаток, выберите этот столбец в поле «Сумма закупки»',
    );
  }
}

function planNewItem(values: ItemValues, groupTitle: string | undefined): RowPlan<ItemWrite> {
  const { name, category = groupTitle } = values;
  const price = requireValue(values.price, 'Для нового товара нужна цена');

  const id = randomUUID();
  const changes = pickChangedValues({ ...values, category }, ITEM_DEFAULTS);
  const newItem = { id, name, price, ...ITEM_DEFAULTS, ...changes };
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
  // An export writes an unknown cost as 0.
  if (changes.cost === 0) {
    delete changes.cost;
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
      hasMovements &&
        changes.cost !== undefined &&
        'Себестоимость изменится только у начального остатка: товар из приходов сохранит цену накладной',
    ],
    write: { id: item.id, changes },
  };
}

export async function createItemPlanner(context: TenantContext): Promise<RowPlanner<ItemWrite>> {
  const { addItem, findItem } = createItemIndex();
  for await (const page of readStoredItemPages(context)) {
    page.forEach((item) => addItem(item));
  }
  const itemIdsWithMovements = await listItemIdsWithMovements(context);
  const rowNumbersByItemId = new Map<string, number>();

  return ({ rowNumber, groupTitle, columnTitles, readField }) => {
    const values = readItemValues(readField);
    const item = findItem(readField('id', parseTextCell, shortTextSchema), values);

    const firstRowNumber = item && rowNumbersByItemId.get(item.id);
    if (firstRowNumber) {
      throw createDuplicateRejection(firstRowNumber, 'тот же артикул, штрихкод или наименование');
    }

    const plan = item
      ? planItemUpdate(values, item, itemIdsWithMovements.has(item.id))
      : planNewItem(values, groupTitle);
    if (plan.write.changes.cost !== undefined) {
      assertUnitCost(values, values.price ?? item?.price ?? 0, columnTitles.cost);
    }
    if ((plan.write.changes.qty ?? 0) < 0) {
      throw new RowRejection('Начальный остаток не может быть отрицательным');
    }

    rowNumbersByItemId.set(plan.recordId, rowNumber);
    if (plan.write.newItem) addItem(plan.write.newItem);
    return plan;
  };
}
