import type { TenantWriteContext } from '../../context';
import type { WorkOrderRow } from '../../database/schema/orders';
import { shrinkOpenPlan } from './instalments/shrinkOpenPlan';
import { setPointsSpent } from './loyalty/setPointsSpent';

/** Returns the spent points of a cancelled order to its client and closes its plan. */
export async function releaseOrderBalance(
  context: TenantWriteContext,
  order: WorkOrderRow,
): Promise<void> {
  await setPointsSpent(context, order, 0);
  await shrinkOpenPlan(context, order.id, 0);
}
