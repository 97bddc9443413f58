import { calculateAmountDue } from '@domkrat/core/orders/totals';
import { reopenSchedule, type Schedule } from '@domkrat/core/payments/instalments/schedule';
import { getToday, type TenantWriteContext } from '../../context';
import type { WorkOrderRow } from '../../database/schema/orders';
import { insertPlans, updatePlans } from './planWrites';
import { loadLastPlans } from './queries';

const EMPTY_SCHEDULE: Schedule = { total: 0, paid: 0, instalments: [] };

interface Reversal {
  /** The row after `reversedAmount` was taken out of its `paid`. */
  order: WorkOrderRow;
  reversedAmount: number;
}

/** Makes a plan cover the debt of each closed order again. */
export async function reopenPlans(
  context: TenantWriteContext,
  reversals: readonly Reversal[],
): Promise<void> {
  const debts = reversals
    .map((reversal) => ({ ...reversal, amountDue: calculateAmountDue(reversal.order) }))
    .filter(({ order, amountDue }) => order.status === 'closed' && amountDue > 0);
  const orderIds = debts.map(({ order }) => order.id);
  const plansByOrderId = await loadLastPlans(context, orderIds);

  const schedulesByPlanId: Record<string, Schedule> = {};
  const newPlans = [];
  for (const debt of debts) {
    const plan = plansByOrderId.get(debt.order.id);
    const schedule = reopenSchedule(plan ?? EMPTY_SCHEDULE, debt, getToday(context));

    if (plan) schedulesByPlanId[plan.id] = schedule;
    else newPlans.push({ ...schedule, order_id: debt.order.id });
  }

  await updatePlans(context, schedulesByPlanId);
  await insertPlans(context, newPlans);
}

export function reopenPlan(
  context: TenantWriteContext,
  order: WorkOrderRow,
  reversedAmount: number,
): Promise<void> {
  return reopenPlans(context, [{ order, reversedAmount }]);
}
