import { calculateAmountDue } from '@domkrat/core/orders/totals';
import {
  findPlanTermsViolation,
  rescheduleRemainder,
} from '@domkrat/core/payments/instalments/schedule';
import type { PlanTerms } from '@domkrat/core/payments/requestSchemas';
import type { WriteContext } from '../../context';
import { ConflictError } from '../../errors';
import { updatePlan } from '../instalments/planWrites';
import { findOpenPlan } from '../instalments/queries';
import { getOrderRow } from '../orders/queries';
import { assertNoViolation } from './assertNoViolation';

/** Replaces the unpaid instalments with a schedule for the order's current `amount_due`. */
export async function reschedulePlan(
  context: WriteContext,
  orderId: string,
  terms: PlanTerms,
): Promise<string> {
  const amountDue = calculateAmountDue(await getOrderRow(context, orderId));
  const plan = await findOpenPlan(context, orderId);

  if (!plan) {
    throw new ConflictError('instalment_plan_not_open', `Order ${orderId} has no open plan`);
  }
  assertNoViolation(findPlanTermsViolation(amountDue, terms));

  await updatePlan(context, plan.id, rescheduleRemainder(plan, amountDue, terms));
  context.auditEvents.push({
    action: 'instalment_plan.rescheduled',
    entity_id: plan.id,
    order_id: orderId,
    details: { ...terms, amount: amountDue, previous_next_due: plan.next_due },
  });

  return orderId;
}
