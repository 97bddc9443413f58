import { calculateAmountDue } from '@domkrat/core/orders/totals';
import { calculatePoints } from '@domkrat/core/payments/loyalty/points';
import type { TenantWriteContext } from '../../context';
import type { WorkOrderRow } from '../../database/schema/orders';
import { shrinkOpenPlan } from './instalments/shrinkOpenPlan';
import { setPointsSpent } from './loyalty/setPointsSpent';

/**
 * Returns the points above the cap to the client and shrinks the plan to `amount_due`.
 * `order` holds the total after an edit.
 */
export async function reconcileOrderBalance(
  context: TenantWriteContext,
  order: WorkOrderRow,
): Promise<void> {
  const pointsCap = calculatePoints(order.total, context.organisation.loyalty_max_pay_pct);
  const points_spent = Math.min(order.points_spent, pointsCap);

  if (points_spent < order.points_spent) {
    await setPointsSpent(context, order, points_spent);
    context.warnings.push({
      code: 'excess_points_restored',
      details: { points: order.points_spent - points_spent },
    });
  }

  await shrinkOpenPlan(context, order.id, calculateAmountDue({ ...order, points_spent }));
}
