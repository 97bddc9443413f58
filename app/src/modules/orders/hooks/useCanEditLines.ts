import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useHasPermission } from '../../../sync/useCache';

export function useCanEditLines(order: WorkOrder): boolean {
  return useHasPermission('orders.edit') && !isOrderFinished(order);
}
