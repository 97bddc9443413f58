import { and, eq, gte, or } from 'drizzle-orm';
import { matchRows } from '../../database/conditions';
import type { SyncSource } from '../sync/syncSource';
import { getCurrentPeriod } from './insertPayEntries';
import { matchPendingPayouts } from './queries';
import { payEntries } from './tables';

/** Delivers only the caller's own entries, whatever their permissions. */
export const payEntrySyncSource: SyncSource = {
  name: 'pay_entries',
  keyColumns: payEntries,
  matchCachedRows: (context) =>
    and(
      eq(payEntries.employee_id, context.employee.id),
      or(gte(payEntries.period, getCurrentPeriod(context)), matchPendingPayouts),
    ),
  loadRows: (context, ids) =>
    context.database
      .select()
      .from(payEntries)
      .where(
        and(matchRows(context, payEntries, ids), eq(payEntries.employee_id, context.employee.id)),
      ),
};
