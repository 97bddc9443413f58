import { shrinkSchedule } from '@domkrat/core/payments/instalments/schedule';
import type { TenantWriteContext } from '../../context';
import { updatePlan } from './planWrites';
import { findOpenPlan } from './queries';

/** Reduces the unpaid remainder of the order's open plan when it exceeds `amountDue`. */
export async function shrinkOpenPlan(
  context: TenantWriteContext,
  orderId: string,
  amountDue: number,
): Promise<void> {
  const plan = await findOpenPlan(context, orderId);

  if (plan && plan.total - plan.paid > amountDue) {
    await updatePlan(context, plan.id, shrinkSchedule(plan, amountDue));
  }
}
