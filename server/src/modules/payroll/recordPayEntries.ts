import { randomUUID } from 'node:crypto';
import { getLocalMonth } from '@domkrat/core/common/localTime';
import { getToday, type TenantContext, type TenantWriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import { payEntries } from '../../database/schema/payroll';
import { addPayEntriesToDailyTotals } from '../dailyTotals/ledgerTotals';
import { addToPayPeriodTotals } from './addToPayPeriodTotals';
import { auditPayEntry } from './auditPayEntry';

export type NewPayEntry = Omit<
  typeof payEntries.$inferInsert,
  'org_id' | 'date' | 'created_by' | 'created_at'
>;

export function getCurrentPeriod(context: TenantContext): string {
  return getLocalMonth(context.now, context.organisation.time_zone);
}

/** The only writer of pay entries. It skips an amount of 0, and does not audit a new accrual. */
export async function recordPayEntries(
  context: TenantWriteContext,
  entries: readonly NewPayEntry[],
): Promise<void> {
  const rows = entries
    .filter((entry) => entry.amount !== 0)
    .map((entry) => ({
      ...entry,
      id: entry.id ?? randomUUID(),
      comment: entry.comment ?? '',
      status: entry.status ?? 'confirmed',
      date: getToday(context),
      created_by: context.employee?.id,
      created_at: context.now,
    }));

  await insertRows(context, payEntries, rows);
  await addToPayPeriodTotals(context, rows);
  await addPayEntriesToDailyTotals(context, rows);

  for (const row of rows) {
    if (row.reversed_entry_id) {
      await auditPayEntry(context, 'pay_entry.reversed', { ...row, id: row.reversed_entry_id });
    } else if (row.type !== 'accrual') {
      await auditPayEntry(context, 'pay_entry.created', row);
    }
  }
}
