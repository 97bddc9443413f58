import { COST_ENTRY_PERMISSIONS } from '@domkrat/core/orders/lineCosts';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useHasPermission } from '../../../sync/useCache';
import { buildSetLineCostRequest } from '../services/lineCostRequests';

export function useCanSetLineCost(): boolean {
  const canViewCost = useHasPermission('cost.view');

  return useHasPermission(COST_ENTRY_PERMISSIONS) && canViewCost;
}

/** The returned function resolves to false after reporting a failure. */
export function useSetLineCost(
  line: Pick<OrderLine, 'id' | 'order_id'>,
): (cost: number) => Promise<boolean> {
  const { sendWrite } = useOnlineWrite((cost: number) => buildSetLineCostRequest(line, cost));

  return async (cost) => (await sendWrite(cost)) !== null;
}
