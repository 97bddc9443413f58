import { formatQuantity } from '@domkrat/core/common/numberFormat';
import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { sumOrderedQuantities } from '@domkrat/core/suppliers/supplierRules';
import { compact } from 'es-toolkit';
import type { Table } from '../../../sync/tables';

/** Formats the order as a message for the supplier's manager. */
export function formatSupplierOrderText(
  shopName: string,
  order: SupplierOrder,
  items: Table<'items'>,
): string {
  const rows = sumOrderedQuantities(order).map(({ item_id, qty }, index) => {
    const item = items.get(item_id);
    const code = compact([item?.manufacturer, item?.sku]).join(' ');

    return `${index + 1}. ${compact([item?.name, code]).join(', ')} — ${formatQuantity(qty, item?.unit ?? 'piece')}`;
  });

  return compact([`${shopName}, заказ № ${order.number}`, ...rows, order.comment]).join('\n');
}
