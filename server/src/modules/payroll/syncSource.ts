import { sql, type SQL, eq } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { listRowsByIds } from '../../database/rowsById';
import { payEntries } from '../../database/schema/payroll';
import type { SyncSource } from '../../syncSource';
import { matchPendingPayouts } from './queries';

/** An entry stays cached until its period ends, and a payout for as long as it is pending. */
function selectPayEntryExpiry({ organisation }: TenantContext): SQL {
  const periodEnd = sql`(to_date(${payEntries.period}, 'YYYY-MM') + interval '1 month')`;

  return sql`case
    when ${matchPendingPayouts} then null
    else ${periodEnd} at time zone ${organisation.time_zone}
  end`;
}

/** Delivers only the caller's own entries, whatever their permissions. */
export const payEntrySyncSource: SyncSource = {
  name: 'pay_entries',
  keyColumns: payEntries,
  matchCachedRows: (context) => eq(payEntries.employee_id, context.employee.id),
  selectCacheExpiry: selectPayEntryExpiry,
  async loadRows(context, ids) {
    const entries = await listRowsByIds(context, payEntries, ids);
    return entries.filter((entry) => entry.employee_id === context.employee.id);
  },
};
