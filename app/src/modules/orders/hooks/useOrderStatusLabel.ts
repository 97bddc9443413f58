import type { OrderSummary } from '@domkrat/core/orders/schemas';
import { useRow } from '../../../sync/useCache';
import { getOrderStatusLabel } from '../model/orderLabels';

/** Returns the title of the order's column, or the name of its status when it is off the board. */
export function useOrderStatusLabel(order: OrderSummary): string {
  const column = useRow('board_columns', order.column_id);

  if (order.kind === 'counter_sale') {
    return 'Оформлена';
  }
  return column?.title ?? getOrderStatusLabel(order.status);
}
