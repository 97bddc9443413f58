import { randomUUID } from 'node:crypto';
import { getPlanState, type Schedule } from '@domkrat/core/payments/instalments/schedule';
import { getToday, type TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { instalmentPlans } from '../../database/schema/payments';

export async function insertPlan(
  context: TenantWriteContext,
  orderId: string,
  schedule: Schedule,
): Promise<void> {
  const id = randomUUID();

  await context.database.insert(instalmentPlans).values({
    ...schedule,
    ...getPlanState(schedule, getToday(context)),
    org_id: context.organisation.id,
    id,
    order_id: orderId,
  });

  context.auditEvents.push({
    action: 'instalment_plan.created',
    entity_id: id,
    order_id: orderId,
    details: { amount: schedule.total, instalment_count: schedule.instalments.length },
  });
}

/** Stores `schedule` with the `status` and `next_due` that follow from it. */
export async function updatePlan(
  context: TenantWriteContext,
  planId: string,
  schedule: Schedule,
): Promise<void> {
  await context.database
    .update(instalmentPlans)
    .set({ ...schedule, ...getPlanState(schedule, getToday(context)) })
    .where(matchRow(context, instalmentPlans, planId));
}
