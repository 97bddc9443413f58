import { getLocalDate } from '@domkrat/core/common/localTime';
import { and, eq, ne, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { getToday, type TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { organisations } from '../../database/schema/organisations';
import { instalmentPlans } from '../../database/schema/payments';
import { processAllItems } from '../../jobs/processAllItems';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';

async function updateOrganisationPlans(context: TenantWriteContext): Promise<void> {
  const { status, next_due } = instalmentPlans;
  const currentStatus = sql`case when ${next_due} < ${getToday(context)} then 'overdue' else 'active' end`;

  await context.database
    .update(instalmentPlans)
    .set({ status: currentStatus })
    .where(
      and(matchTenant(context, instalmentPlans), ne(status, 'closed'), ne(status, currentStatus)),
    );
}

/**
 * An open plan is `overdue` exactly while `next_due` is before today in its organisation's zone,
 * also after the server's clock is set back.
 */
export async function updatePlanStatuses(services: Services): Promise<void> {
  const now = services.clock.now();
  const rows = await services.database
    .selectDistinct({
      orgId: organisations.id,
      timeZone: organisations.time_zone,
      status: instalmentPlans.status,
      dueDate: instalmentPlans.next_due,
    })
    .from(instalmentPlans)
    .innerJoin(organisations, eq(organisations.id, instalmentPlans.org_id))
    .where(ne(instalmentPlans.status, 'closed'));

  const outdatedRows = rows.filter(({ timeZone, status, dueDate }) => {
    const isOverdue = dueDate !== null && dueDate < getLocalDate(now, timeZone);
    return isOverdue !== (status === 'overdue');
  });
  await processAllItems(uniq(outdatedRows.map(({ orgId }) => orgId)), (orgId) =>
    runTenantWrite(services, orgId, updateOrganisationPlans),
  );
}
