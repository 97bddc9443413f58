import { and, eq, gte, or } from 'drizzle-orm';
import { defineRowsByIdQuery } from '../../database/defineRowsByIdQuery';
import { payEntries } from '../../database/schema/payroll';
import type { SyncSource } from '../../syncSource';
import { getCurrentPeriod } from './insertPayEntries';
import { matchPendingPayouts } from './queries';

const listPayEntriesByIds = defineRowsByIdQuery(payEntries);

/** Delivers only the caller's own entries, whatever their permissions. */
export const payEntrySyncSource: SyncSource = {
  name: 'pay_entries',
  keyColumns: payEntries,
  matchCachedRows: (context) =>
    and(
      eq(payEntries.employee_id, context.employee.id),
      or(gte(payEntries.period, getCurrentPeriod(context)), matchPendingPayouts),
    ),
  async loadRows(context, ids) {
    const entries = await listPayEntriesByIds(context, ids);
    return entries.filter((entry) => entry.employee_id === context.employee.id);
  },
};
