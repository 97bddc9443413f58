import { and, desc, eq, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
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

export async function findLastPlan(
  context: TenantContext,
  orderId: string,
): Promise<InstalmentPlanRow | undefined> {
  const [plan] = await context.database
    .select()
    .from(instalmentPlans)
    .where(and(matchTenant(context, instalmentPlans), eq(instalmentPlans.order_id, orderId)))
    .orderBy(desc(instalmentPlans.sequence))
    .limit(1);

  return plan;
}
