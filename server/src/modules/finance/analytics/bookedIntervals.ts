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

type Bounds = [start: number, end: number];

function convertToEpochMs(column: AnyPgColumn): SQL {
  return sql`(date_part('epoch', ${column}) * 1000)::bigint`;
}

function convertToSortedIntervals(allBounds: readonly Bounds[]): Interval[] {
  return allBounds
    .map(([start, end]) => ({ start, end }))
    .sort((first, second) => first.start - second.start);
}

/** Returns each mechanic's active bookings as sorted intervals. */
export async function listBookedIntervalsByMechanic(
  context: TenantContext,
  dateRange: DateRange,
): Promise<Map<string, Interval[]>> {
  const { mechanic_id, start, end, status } = bookings;
  const instants = getRangeInstants(context, dateRange);
  // Building and sorting a JSON object for each booking takes PostgreSQL three times as long.
  const bounds = sql`array[${convertToEpochMs(start)}, ${convertToEpochMs(end)}]`;

  const rows = await context.database
    .select({
      mechanic_id,
      allBounds: sql<Bounds[]>`array_to_json(array_agg(${bounds}))`,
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

  return new Map(rows.map((row) => [row.mechanic_id, convertToSortedIntervals(row.allBounds)]));
}
