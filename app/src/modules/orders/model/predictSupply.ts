import { sumQuantities } from '@domkrat/core/common/quantity';
import type { StockChange } from '@domkrat/core/orders/lines';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { getSupplyStatus } from '@domkrat/core/orders/supplyStatus';
import type { TablesDraft } from '../../../sync/tables';

/** Applies `stockChanges` to the items, and returns the order's lines with their new shortfalls. */
export function predictSupply(
  draft: TablesDraft,
  order: WorkOrder,
  stockChanges: readonly StockChange<OrderLine>[],
): OrderLine[] {
  const shortfallsByLineId = new Map<string, number>();

  for (const { line, item_id, qty } of stockChanges) {
    const item = draft.tables.items.get(item_id);
    if (!item) continue;

    const uncoveredQty = sumQuantities([line.shortfall_qty, -qty, -Math.max(item.qty, 0)]);
    shortfallsByLineId.set(line.id, Math.max(uncoveredQty, 0));
    draft.updateRow('items', item_id, { qty: sumQuantities([item.qty, qty]) });
  }

  return order.lines
    .map((line) => ({
      ...line,
      shortfall_qty: shortfallsByLineId.get(line.id) ?? line.shortfall_qty,
    }))
    .map((line) => ({ ...line, supply_status: getSupplyStatus(line, order.status) }));
}
