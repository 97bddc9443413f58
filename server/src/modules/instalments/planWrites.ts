import { randomUUID } from 'node:crypto';
import { getPlanState, type Schedule } from '@domkrat/core/payments/instalments/schedule';
import { getToday, type TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { insertRows } from '../../database/insertRows';
import { instalmentPlans } from '../../database/schema/payments';

export async function insertPlans(
  context: TenantWriteContext,
  plans: readonly (Schedule & { order_id: string })[],
): Promise<void> {
  const rows = plans.map((plan) => ({
    ...plan,
    ...getPlanState(plan, getToday(context)),
    id: randomUUID(),
  }));

  await insertRows(context, instalmentPlans, rows);
  for (const { id, order_id, total, instalments } of rows) {
    context.auditEvents.push({
      action: 'instalment_plan.created',
      entity_id: id,
      order_id,
      details: { amount: total, instalment_count: instalments.length },
    });
  }
}

export function insertPlan(
  context: TenantWriteContext,
  orderId: string,
  schedule: Schedule,
): Promise<void> {
  return insertPlans(context, [{ ...schedule, order_id: orderId }]);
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
