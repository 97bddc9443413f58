import { subtractQuantity } from '../common/quantity';
import type { OrderLine, OrderStatus, SupplyStatus } from './schemas';

type SuppliedLine = Pick<OrderLine, 'item_id' | 'shortfall_qty' | 'ordered_qty' | 'received_qty'>;

export function calculateQtyToOrder(
  line: Pick<OrderLine, 'shortfall_qty' | 'ordered_qty'>,
): number {
  return Math.max(subtractQuantity(line.shortfall_qty, line.ordered_qty), 0);
}

export function getSupplyStatus(line: SuppliedLine, orderStatus: OrderStatus): SupplyStatus | null {
  if (!line.item_id || orderStatus === 'draft' || orderStatus === 'cancelled') {
    return null;
  }
  if (line.shortfall_qty > 0) {
    return calculateQtyToOrder(line) > 0 ? 'to_order' : 'ordered';
  }
  return line.received_qty > 0 ? 'received' : 'in_stock';
}
