import { groupBy } from 'es-toolkit';
import { subtractQuantity, sumQuantities } from '../common/quantity';
import type { SupplierEntry, SupplierOrder, SupplyLine } from './schemas';

export function calculateDebtChange({
  type,
  amount,
}: Pick<SupplierEntry, 'type' | 'amount'>): number {
  return type === 'goods_receipt' || type === 'opening_debt' ? amount : -amount;
}

export function isSupplierEntryReversible(entry: SupplierEntry): boolean {
  return entry.reversed_at === null && entry.reversed_entry_id === null;
}

export function hasDeliveries({ lines }: Pick<SupplierOrder, 'lines'>): boolean {
  return lines.some((line) => line.received_qty > 0);
}

/** True while the order's lines can be changed and the order can be deleted. */
export function isSupplierOrderEditable(order: Pick<SupplierOrder, 'lines' | 'status'>): boolean {
  return order.status !== 'received' && !hasDeliveries(order);
}

/** Returns the ordered quantities that have not arrived. */
export function listOutstandingLines({ lines }: Pick<SupplierOrder, 'lines'>): SupplyLine[] {
  return lines
    .map(({ received_qty, ...line }) => ({
      ...line,
      qty: subtractQuantity(line.qty, received_qty),
    }))
    .filter((line) => line.qty > 0);
}

/** Returns one row for each item, because a supplier does not need the split by vehicle. */
export function sumOrderedQuantities({
  lines,
}: Pick<SupplierOrder, 'lines'>): Pick<SupplyLine, 'item_id' | 'qty'>[] {
  return Object.entries(groupBy(lines, (line) => line.item_id)).map(([item_id, itemLines]) => ({
    item_id,
    qty: sumQuantities(itemLines.map(({ qty }) => qty)),
  }));
}
