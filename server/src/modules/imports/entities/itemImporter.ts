import { randomUUID } from 'node:crypto';
import { shortTextSchema } from '@domkrat/core/common/fieldSchemas';
import { formatQuantity } from '@domkrat/core/common/numberFormat';
import { parseTextCell } from '@domkrat/core/imports/cells/textCells';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import { omit } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { items } from '../../../database/schema/stock';
import { processInBatches } from '../../../spreadsheets/processInBatches';
import { getCell, type Table } from '../table/tableRows';
import type { Importer, Planner, RecordKeyReader, RowPlan } from './importer';
import { createItemIndex } from './itemIndex';
import { readItemRows, type ItemValues } from './readItemRow';
import {
  ARCHIVED_RECORD_NOTICE,
  createDuplicateRejection,
  normalizeKey,
  pickChangedValues,
} from './recordMatching';
import { listItemIdsWithMovements, readStoredItemPages, type StoredItem } from './storedRecords';
import { writeItems, type ItemWrite } from './writeItems';

const IDENTITY_FIELDS = ['name', 'sku', 'manufacturer', 'barcode', 'unit', 'id'] as const;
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

function planNewItem(values: ItemValues, groupName: string | undefined): RowPlan<ItemWrite> {
  const { name, price = 0, category = groupName } = values;

  const id = randomUUID();
  const changes = pickChangedValues({ ...values, category }, ITEM_DEFAULTS);
  const newItem = { id, name, price, ...ITEM_DEFAULTS, ...changes };
  return {
    recordId: id,
    isNewRecord: true,
    name,
    values: changes,
    notices: [values.price === undefined && 'Цена не указана: пока она будет 0 ₽'],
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
    storedValues: omit(item, ['archived']),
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

/** Where the other rows have prices, a row with only a name and stray text is a footer. */
function assertDescribesItem({ price, sku, qty, cost, unit }: ItemValues): void {
  if ([price, sku, qty, cost, unit].every((value) => value === undefined)) {
    throw new RowRejection('Для нового товара нужна цена, артикул или остаток', 'missing_value');
  }
}

async function createItemPlanner(
  context: TenantContext,
  table: Table,
): Promise<Planner<ItemWrite>> {
  const rowsByItemId = new Map<string, { rowNumber: number; name: string }>();
  const fileNames = new Set<string>();
  await processInBatches(table.rows, (row) =>
    fileNames.add(parseTextCell(getCell(table, row, 'name')).toLowerCase()),
  );
  const index = createItemIndex(
    (item, rowName) =>
      (rowsByItemId.get(item.id)?.name ?? rowName) !== rowName ||
      fileNames.has(parseTextCell(item.name).toLowerCase()),
  );
  for await (const page of readStoredItemPages(context)) {
    page.forEach(index.addStoredItem);
  }
  const itemIdsWithMovements = await listItemIdsWithMovements(context);

  return {
    hasRecord: index.hasItem,

    planRecord(row, laterRows) {
      const { rowNumber, groupName, columnTitles, readField } = row;
      const { values, notices } = readItemRows(row, laterRows);
      const item = index.findItem(readField('id', parseTextCell, shortTextSchema), values);

      const firstRow = item && rowsByItemId.get(item.id);
      if (firstRow) {
        throw createDuplicateRejection(firstRow.rowNumber, 'тот же товар');
      }
      if (!item && columnTitles.price !== undefined && !row.isConfirmedRecord) {
        assertDescribesItem(values);
      }

      const plan = item
        ? planItemUpdate(values, item, itemIdsWithMovements.has(item.id))
        : planNewItem(values, groupName);
      if (plan.write.changes.cost !== undefined) {
        assertUnitCost(values, values.price ?? item?.price ?? 0, columnTitles.cost);
      }
      if ((plan.write.changes.qty ?? 0) < 0) {
        throw new RowRejection('Начальный остаток не может быть отрицательным');
      }

      rowsByItemId.set(plan.recordId, { rowNumber, name: values.name });
      if (plan.write.newItem) index.addPlannedItem(plan.write.newItem);
      plan.notices?.push(...notices);
      return plan;
    },
  };
}

/** A stock report repeats an item for each warehouse, which is a column or a group. */
function createItemKeyReader({ hasGroups }: { hasGroups: boolean }): RecordKeyReader {
  return ({ columnTitles, readText }) =>
    columnTitles.qty !== undefined &&
    (hasGroups || columnTitles.warehouse !== undefined) &&
    readText('name')
      ? IDENTITY_FIELDS.map(readText).join('\n').toLowerCase()
      : undefined;
}

export const itemImporter: Importer<ItemWrite> = {
  tables: [items],
  createKeyReader: createItemKeyReader,
  createPlanner: createItemPlanner,
  writeBatch: writeItems,
};
