import { getLocalDate } from '@domkrat/core/common/localTime';
import { and, eq, lt, min } from 'drizzle-orm';
import { getToday, type TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { organisations } from '../../database/schema/organisations';
import { instalmentPlans } from '../../database/schema/payments';
import { processAllItems } from '../../jobs/processAllItems';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';

async function markOrganisationPlans(context: TenantWriteContext): Promise<void> {
  await context.database
    .update(instalmentPlans)
    .set({ status: 'overdue' })
    .where(
      and(
        matchTenant(context, instalmentPlans),
        eq(instalmentPlans.status, 'active'),
        lt(instalmentPlans.next_due, getToday(context)),
      ),
    );
}

/** Sets `overdue` on each active plan whose `next_due` has passed in its organisation's zone. */
export async function markOverduePlans(services: Services): Promise<void> {
  const now = services.clock.now();
  const rows = await services.database
    .select({
      orgId: organisations.id,
      timeZone: organisations.time_zone,
      earliestDueDate: min(instalmentPlans.next_due),
    })
    .from(instalmentPlans)
    .innerJoin(organisations, eq(organisations.id, instalmentPlans.org_id))
    .where(eq(instalmentPlans.status, 'active'))
    .groupBy(organisations.id);

  const dueRows = rows.filter(
    ({ timeZone, earliestDueDate }) =>
      earliestDueDate !== null && earliestDueDate < getLocalDate(now, timeZone),
  );
  await processAllItems(dueRows, ({ orgId }) =>
    runTenantWrite(services, orgId, markOrganisationPlans),
  );
}
