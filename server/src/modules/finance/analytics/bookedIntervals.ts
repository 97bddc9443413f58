import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { getMinOverlappingStart } from '@domkrat/core/schedule/bookings';
import type { Interval } from '@domkrat/core/schedule/intervals';
import { ACTIVE_BOOKING_STATUSES } from '@domkrat/core/schedule/schemas';
import { and, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { TenantContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { bookings } from '../../../database/schema/schedule';
import { getRangeInstants } from '../rangeConditions';

function convertToEpochMs(column: AnyPgColumn): SQL {
  return sql`(date_part('epoch', ${column}) * 1000)::bigint`;
}

/** Returns each mechanic's active bookings as sorted intervals. */
export async function listBookedIntervalsByMechanic(
  context: TenantContext,
  dateRange: DateRange,
): Promise<Map<string, Interval[]>> {
  const { mechanic_id, start, end, status } = bookings;
  const instants = getRangeInstants(context, dateRange);
  const interval = sql`json_build_object('start', ${convertToEpochMs(start)}, 'end', ${convertToEpochMs(end)})`;

  const rows = await context.database
    .select({
      mechanic_id,
      intervals: sql<Interval[]>`json_agg(${interval} order by ${start})`,
    })
    .from(bookings)
    .where(
      and(
        matchTenant(context, bookings),
        gt(start, getMinOverlappingStart(instants.start)),
        lt(start, instants.end),
        inArray(status, ACTIVE_BOOKING_STATUSES),
      ),
    )
    .groupBy(mechanic_id);

  return new Map(rows.map((row) => [row.mechanic_id, row.intervals]));
}
