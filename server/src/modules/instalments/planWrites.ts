import { randomUUID } from 'node:crypto';
import { getPlanState, type Schedule } from '@domkrat/core/payments/instalments/schedule';
import { mapValues } from 'es-toolkit';
import { getToday, type TenantWriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import { instalmentPlans } from '../../database/schema/payments';
import { updateRows } from '../../writes/patchRows';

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

/** Stores each schedule with the `status` and `next_due` that follow from it. */
export function updatePlans(
  context: TenantWriteContext,
  schedulesById: Record<string, Schedule>,
): Promise<void> {
  const changesById = mapValues(schedulesById, (schedule) => ({
    ...schedule,
    ...getPlanState(schedule, getToday(context)),
  }));

  return updateRows(context, instalmentPlans, changesById);
}

export function updatePlan(
  context: TenantWriteContext,
  planId: string,
  schedule: Schedule,
): Promise<void> {
  return updatePlans(context, { [planId]: schedule });
}
