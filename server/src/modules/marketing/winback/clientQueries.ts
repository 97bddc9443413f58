import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import { addDays, addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import {
  MAX_CAMPAIGN_SIZE,
  WINBACK_INTERVAL_DAYS,
  type SkipReason,
  type WinbackClient,
  type WinbackSelection,
} from '@domkrat/core/marketing/winbackSchemas';
import { ACTIVE_ORDER_STATUSES } from '@domkrat/core/orders/orderStatus';
import { getMinOverlappingStart } from '@domkrat/core/schedule/bookings';
import { and, desc, eq, gt, inArray, isNotNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { getToday, type TenantContext } from '../../../context';
import { matchRows, matchTenant } from '../../../database/conditions';
import { createPagination } from '../../../database/pagination';
import { clients } from '../../../database/schema/clients';
import { messageLogs } from '../../../database/schema/messages';
import { workOrders } from '../../../database/schema/orders';
import { bookings } from '../../../database/schema/schedule';

function matchLapsedClient(context: TenantContext): SQL {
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

function selectSkipReason(context: TenantContext): SQL<SkipReason | null> {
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
    or(ne(messageLogs.status, 'failed'), eq(messageLogs.failure_reason, 'outcome_unknown')),
  );

  return sql`case
    when ${matchLapsedClient(context)} is not true then 'not_listed'
    when ${hasOpenOrder} then 'open_order'
    when ${hasFutureBooking} then 'future_booking'
    when ${clients.marketing_consent_at} is null then 'no_consent'
    when ${hasRecentMessage} then 'recently_messaged'
  end`;
}

/** Returns the clients with the latest visit first. */
export async function listWinbackClients(
  context: TenantContext,
  query: PageQuery,
): Promise<ListResponse<WinbackClient>> {
  const pagination = createPagination(query, clients.last_visit_at, clients.id);
  const rows = await context.database
    .select({
      id: clients.id,
      name: clients.name,
      last_visit_at: clients.last_visit_at,
      skip_reason: selectSkipReason(context),
    })
    .from(clients)
    .where(and(matchTenant(context, clients), matchLapsedClient(context), pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(rows);
}

/** Returns up to one campaign of listed clients who have a messenger and no skip reason. */
export async function getWinbackSelection(context: TenantContext): Promise<WinbackSelection> {
  const clientIds = context.database
    .select({ id: clients.id })
    .from(clients)
    .where(
      and(
        matchTenant(context, clients),
        matchLapsedClient(context),
        ne(clients.messenger, 'none'),
        // Implied by the next condition, but it spares the subqueries for most clients.
        isNotNull(clients.marketing_consent_at),
        // Equivalent to `is null`, for which the planner expects 0.5% of the rows and therefore
        // sorts all clients instead of reading the index on `last_visit_at` up to the limit.
        sql`num_nulls(${selectSkipReason(context)}) <> 0`,
      ),
    )
    .orderBy(desc(clients.last_visit_at), desc(clients.id))
    .limit(MAX_CAMPAIGN_SIZE);

  // One JSON array is parsed several times faster than 2,000 rows.
  const { rows } = await context.database.execute<WinbackSelection>(
    sql`select to_json(array${clientIds}) as client_ids`,
  );
  return { client_ids: rows[0]?.client_ids ?? [] };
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
