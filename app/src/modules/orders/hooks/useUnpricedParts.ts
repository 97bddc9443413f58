import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { isPartPriceRequired } from '@domkrat/core/parts/partRules';
import { findRow } from '../../../sync/findRow';
import { useTable } from '../../../sync/useCache';

/** Returns the lines that need a price before the handover. */
export function useUnpricedParts(order: WorkOrder): OrderLine[] {
  const items = useTable('items');

  return isOrderFinished(order)
    ? []
    : order.lines.filter((line) => isPartPriceRequired(line, findRow(items, line.item_id)));
}
