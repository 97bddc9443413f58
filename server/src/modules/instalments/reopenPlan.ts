import { calculateAmountDue } from '@domkrat/core/orders/totals';
import { reopenSchedule, type Schedule } from '@domkrat/core/payments/instalments/schedule';
import { getToday, type TenantWriteContext } from '../../context';
import type { WorkOrderRow } from '../../database/schema/orders';
import { insertPlan, updatePlan } from './planWrites';
import { findLastPlan } from './queries';

const EMPTY_SCHEDULE: Schedule = { total: 0, paid: 0, instalments: [] };

/**
 * Makes a plan cover the debt of a closed order again. `order` is the row after a reversal that has
 * taken `reversedAmount` out of its `paid`.
 */
export async function reopenPlan(
  context: TenantWriteContext,
  order: WorkOrderRow,
  reversedAmount: number,
): Promise<void> {
  const amountDue = calculateAmountDue(order);
  if (order.status !== 'closed' || amountDue <= 0) {
    return;
  }

  const plan = await findLastPlan(context, order.id);
  const schedule = reopenSchedule(
    plan ?? EMPTY_SCHEDULE,
    { reversedAmount, amountDue },
    getToday(context),
  );
  if (plan) {
    await updatePlan(context, plan.id, schedule);
  } else {
    await insertPlan(context, order.id, schedule);
  }
}
