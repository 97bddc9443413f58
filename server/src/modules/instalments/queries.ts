import { and, eq, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchAny, matchTenant } from '../../database/conditions';
import { instalmentPlans, type InstalmentPlanRow } from '../../database/schema/payments';

/** Written with a literal, so that PostgreSQL can use the partial index with the same condition. */
const IS_OPEN = sql`${instalmentPlans.status} <> 'closed'`;

/** Returns the order's plan with status `active` or `overdue`. */
export async function findOpenPlan(
  context: TenantContext,
  orderId: string,
): Promise<InstalmentPlanRow | null> {
  const [plan] = await context.database
    .select()
    .from(instalmentPlans)
    .where(
      and(matchTenant(context, instalmentPlans), eq(instalmentPlans.order_id, orderId), IS_OPEN),
    );

  return plan ?? null;
}

/** Returns the latest plan of each order, by order id. An order's open plan is its latest. */
export async function loadLastPlans(
  context: TenantContext,
  orderIds: readonly string[],
): Promise<Map<string, InstalmentPlanRow>> {
  if (orderIds.length === 0) {
    return new Map();
  }

  const plans = await context.database
    .select()
    .from(instalmentPlans)
    .where(and(matchTenant(context, instalmentPlans), matchAny(instalmentPlans.order_id, orderIds)))
    .orderBy(instalmentPlans.sequence);

  return new Map(plans.map((plan) => [plan.order_id, plan]));
}
