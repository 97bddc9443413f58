import { addDays, addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { WINBACK_INTERVAL_DAYS, type SkipReason } from '@domkrat/core/marketing/winbackSchemas';
import { ACTIVE_ORDER_STATUSES } from '@domkrat/core/orders/orderStatus';
import { getMinOverlappingStart } from '@domkrat/core/schedule/bookings';
import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { getToday, type TenantContext } from '../../context';
import { matchRows, matchTenant } from '../../database/conditions';
import { clients } from '../../database/schema/clients';
import { messageLogs } from '../../database/schema/messages';
import { workOrders } from '../../database/schema/orders';
import { bookings } from '../../database/schema/schedule';
import { IS_COUNTED_MESSAGE } from './queries';

export function matchLapsedClient(context: TenantContext): SQL {
  const latestVisitDate = addDays(getToday(context), -context.organisation.winback_days);
  return sql`(${clients.last_visit_at} <= ${latestVisitDate} and not ${clients.archived})`;
}

/** `conditions` select few rows, so PostgreSQL hashes them once instead of probing per client. */
function matchClientWithRow(
  context: TenantContext,
  table: typeof workOrders | typeof bookings | typeof messageLogs,
  ...conditions: (SQL | undefined)[]
): SQL {
  const rows = context.database
    .select({ client_id: table.client_id })
    .from(table)
    .where(and(matchTenant(context, table), ...conditions));
  return inArray(clients.id, rows);
}

/** The reason why a client gets no win-back message; null when there is none. */
export function selectSkipReason(context: TenantContext): SQL<SkipReason | null> {
  const hasOpenOrder = matchClientWithRow(
    context,
    workOrders,
    inArray(workOrders.status, ACTIVE_ORDER_STATUSES),
  );
  const hasFutureBooking = matchClientWithRow(
    context,
    bookings,
    eq(bookings.status, 'booked'),
    gt(bookings.start, getMinOverlappingStart(context.now)),
    gt(bookings.end, context.now),
  );
  const hasRecentMessage = matchClientWithRow(
    context,
    messageLogs,
    eq(messageLogs.template, 'winback'),
    gt(messageLogs.at, addMilliseconds(context.now, -WINBACK_INTERVAL_DAYS * DAY_MS)),
    IS_COUNTED_MESSAGE,
  );

  return sql`case
    when ${matchLapsedClient(context)} is not true then 'not_listed'
    when ${hasOpenOrder} then 'open_order'
    when ${hasFutureBooking} then 'future_booking'
    when ${clients.marketing_consent_at} is null then 'no_consent'
    when ${hasRecentMessage} then 'recently_messaged'
  end`;
}

export function listSkipReasons(
  context: TenantContext,
  clientIds: string[],
): Promise<{ client_id: string; reason: SkipReason | null }[]> {
  return context.database
    .select({ client_id: clients.id, reason: selectSkipReason(context) })
    .from(clients)
    .where(matchRows(context, clients, clientIds));
}
