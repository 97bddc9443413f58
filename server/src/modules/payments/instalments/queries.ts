import { and, eq, sql } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { definePreparedQuery } from '../../../database/connection';
import { instalmentPlans, type InstalmentPlanRow } from '../../../database/schema/payments';

const prepareOpenPlanSelect = definePreparedQuery((database) =>
  database
    .select()
    .from(instalmentPlans)
    .where(
      and(
        eq(instalmentPlans.org_id, sql.placeholder('orgId')),
        eq(instalmentPlans.order_id, sql.placeholder('orderId')),
        sql`${instalmentPlans.status} <> 'closed'`,
      ),
    )
    .prepare('select_open_instalment_plan'),
);

/** Returns the order's plan with status `active` or `overdue`. */
export async function findOpenPlan(
  context: TenantContext,
  orderId: string,
): Promise<InstalmentPlanRow | null> {
  const [plan] = await prepareOpenPlanSelect(context.database).execute({
    orgId: context.organisation.id,
    orderId,
  });
  return plan ?? null;
}
