import { getLocalMonth } from '@domkrat/core/common/localTime';
import { getToday, type TenantContext, type TenantWriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import { payEntries } from '../../database/schema/payroll';
import { addPayEntriesToDailyTotals } from '../dailyTotals/ledgerTotals';
import { addToPayPeriodTotals } from './addToPayPeriodTotals';

export type NewPayEntry = Omit<
  typeof payEntries.$inferInsert,
  'org_id' | 'date' | 'created_by' | 'created_at'
>;

export function getCurrentPeriod(context: TenantContext): string {
  return getLocalMonth(context.now, context.organisation.time_zone);
}

/** Appends `entries` to the ledger in one statement. An entry with amount 0 is skipped. */
export async function insertPayEntries(
  context: TenantWriteContext,
  entries: readonly NewPayEntry[],
): Promise<void> {
  const rows = entries
    .filter((entry) => entry.amount !== 0)
    .map((entry) => ({
      ...entry,
      comment: entry.comment ?? '',
      status: entry.status ?? 'confirmed',
      date: getToday(context),
      created_by: context.employee?.id,
      created_at: context.now,
    }));

  await insertRows(context, payEntries, rows);
  await addToPayPeriodTotals(context, rows);
  await addPayEntriesToDailyTotals(context, rows);
}
