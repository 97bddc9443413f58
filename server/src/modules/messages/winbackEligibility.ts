import { addDays, addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import {
  WINBACK_INTERVAL_DAYS,
  type CampaignTemplate,
  type SkipReason,
} from '@domkrat/core/marketing/winbackSchemas';
import { ACTIVE_ORDER_STATUSES } from '@domkrat/core/orders/orderStatus';
import { getMinOverlappingStart } from '@domkrat/core/schedule/bookings';
import type { TyreSeason } from '@domkrat/core/tyreStorage/schemas';
import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { getToday, type TenantContext } from '../../context';
import { matchRows, matchTenant } from '../../database/conditions';
import { clients } from '../../database/schema/clients';
import { messageLogs } from '../../database/schema/messages';
import { workOrders } from '../../database/schema/orders';
import { bookings } from '../../database/schema/schedule';
import { tyreSets } from '../../database/schema/tyreStorage';
import { IS_COUNTED_MESSAGE } from './queries';

export function matchLapsedClient(context: TenantContext): SQL {
  const latestVisitDate = addDays(getToday(context), -context.organisation.winback_days);
  return sql`(${clients.last_visit_at} <= ${latestVisitDate} and not ${clients.archived})`;
}

/** `conditions` select few rows, so PostgreSQL hashes them once instead of probing per client. */
function matchClientWithRow(
  context: TenantContext,
  table: typeof workOrders | typeof bookings | typeof messageLogs | typeof tyreSets,
  ...conditions: (SQL | undefined)[]
): SQL {
  const rows = context.database
    .select({ client_id: table.client_id })
    .from(table)
    .where(and(matchTenant(context, table), ...conditions));
  return inArray(clients.id, rows);
}

export function matchClientWithTyreSet(context: TenantContext, season?: TyreSeason): SQL {
  return matchClientWithRow(
    context,
    tyreSets,
    eq(tyreSets.status, 'stored'),
    season && eq(tyreSets.season, season),
  );
}

/** The reason why a client gets no message of a campaign; null when there is none. */
export function selectSkipReason(
  context: TenantContext,
  template: CampaignTemplate,
): SQL<SkipReason | null> {
  const audienceCase =
    template === 'winback'
      ? sql`when ${matchLapsedClient(context)} is not true then 'not_listed'`
      : sql`when not ${matchClientWithTyreSet(context)} then 'no_tyre_set'`;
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
    eq(messageLogs.template, template),
    gt(messageLogs.at, addMilliseconds(context.now, -WINBACK_INTERVAL_DAYS * DAY_MS)),
    IS_COUNTED_MESSAGE,
  );

  return sql`case
    ${audienceCase}
    when ${hasOpenOrder} then 'open_order'
    when ${hasFutureBooking} then 'future_booking'
    when ${clients.marketing_consent_at} is null then 'no_consent'
    when ${hasRecentMessage} then 'recently_messaged'
  end`;
}

export function listSkipReasons(
  context: TenantContext,
  template: CampaignTemplate,
  clientIds: string[],
): Promise<{ client_id: string; reason: SkipReason | null }[]> {
  return context.database
    .select({ client_id: clients.id, reason: selectSkipReason(context, template) })
    .from(clients)
    .where(matchRows(context, clients, clientIds));
}
