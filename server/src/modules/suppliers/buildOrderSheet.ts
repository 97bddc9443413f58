import { getUnitLabel } from '@domkrat/core/common/quantity';
import { sumOrderedQuantities } from '@domkrat/core/suppliers/supplierRules';
import { keyBy } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { listRowsByIds } from '../../database/rowsById';
import { items } from '../../database/schema/stock';
import type { SupplierOrderRow } from '../../database/schema/suppliers';
import type { WorkbookSheet } from '../../spreadsheets/writeWorkbook';

const COLUMNS = [
  { title: 'Производитель', width: 20 },
  { title: 'Артикул', width: 20 },
  { title: 'Наименование', width: 50 },
  { title: 'Количество' },
  { title: 'Единица' },
];

export async function buildOrderSheet(
  context: TenantContext,
  order: SupplierOrderRow,
): Promise<WorkbookSheet> {
  const lines = sumOrderedQuantities(order);
  const itemIds = lines.map((line) => line.item_id);
  const itemsById = keyBy(await listRowsByIds(context, items, itemIds), (item) => item.id);

  const rows = lines.flatMap(({ item_id, qty }) => {
    const item = itemsById[item_id];
    return item ? [[item.manufacturer, item.sku, item.name, qty, getUnitLabel(item.unit)]] : [];
  });
  return { name: `Заказ № ${order.number}`, columns: COLUMNS, rows };
}
