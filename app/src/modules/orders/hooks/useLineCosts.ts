import { COST_ENTRY_PERMISSIONS, isPurchasedPart } from '@domkrat/core/orders/lineCosts';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { formatLineCost, getLineCost } from '../model/lineCosts';
import { buildSetLineCostRequest } from '../services/lineCostRequests';

/** Returns undefined without `cost.view`, and for a line that the shop did not buy. */
export function useLineCostText(line: OrderLine): string | undefined {
  const canViewCost = useHasPermission('cost.view');
  const item = useRow('items', line.item_id);

  return canViewCost && isPurchasedPart(line) ? formatLineCost(getLineCost(line, item)) : undefined;
}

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
