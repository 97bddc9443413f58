import { isAwaitingConfirmation } from '@domkrat/core/payroll/payEntries';
import type { SyncedRow, SyncedTableName } from '@domkrat/core/sync/syncedTables';

type EvictionRules = {
  [Name in SyncedTableName]?: (row: SyncedRow<Name>, retentionStart: string) => boolean;
};

/** For each growing table, the predicate of rows that are outside the cached set. */
export const evictionRules: EvictionRules = {
  work_orders: (order, retentionStart) =>
    order.closed_at !== null &&
    order.closed_at < retentionStart &&
    (order.status === 'cancelled' || order.amount_due === 0) &&
    order.receipts.every((receipt) => receipt.status === 'fiscalised'),
  notifications: (notification, retentionStart) => notification.created_at < retentionStart,
  pay_entries: (entry, retentionStart) =>
    entry.period < retentionStart.slice(0, 7) && !isAwaitingConfirmation(entry),
  message_logs: (message, retentionStart) => message.at < retentionStart,
  calls: (call, retentionStart) => call.started_at < retentionStart,
  recommendations: ({ status, answered_at }, retentionStart) =>
    status === 'approved' && answered_at !== null && answered_at < retentionStart,
  bookings: (booking, retentionStart) => booking.end < retentionStart,
  cash_shifts: (shift, retentionStart) =>
    shift.closed_at !== null && shift.closed_at < retentionStart,
};
