import { sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { cashShifts } from '../../database/schema/shifts';
import type { ServerModule } from '../../serverModule';
import { addRetentionPeriod } from '../../syncSource';
import { shiftRoutes } from './routes';
import { listShiftsByIds } from './shiftDetails';

/** Matches the last closed shift and the open shift that follows it. */
function matchCurrentShifts(context: TenantContext): SQL {
  return sql`${cashShifts.number} >= (
    select coalesce(max(${cashShifts.number}), 0) from ${cashShifts}
    where ${matchTenant(context, cashShifts)} and ${cashShifts.status} = 'closed'
  )`;
}

/** `greatest` keeps the last closed shift in the first sync, whatever its age. */
function selectShiftExpiry(context: TenantContext): SQL {
  return sql`case
    when ${cashShifts.status} = 'closed'
    then greatest(${addRetentionPeriod(cashShifts.closed_at)}, ${context.now})
  end`;
}

export const shiftModule: ServerModule = {
  routes: shiftRoutes,
  syncSources: [
    {
      name: 'cash_shifts',
      keyColumns: cashShifts,
      matchCachedRows: matchCurrentShifts,
      selectCacheExpiry: selectShiftExpiry,
      loadRows: listShiftsByIds,
    },
  ],
};
