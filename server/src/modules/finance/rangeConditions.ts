import { addDays, getDayStart } from '@domkrat/core/common/localTime';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { and, between, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { workOrders } from '../../database/schema/orders';

/** Matches the organisation's rows whose `date` is in `range`. */
export function matchDateRange(
  context: TenantContext,
  table: { org_id: AnyPgColumn; date: AnyPgColumn },
  { start_date, end_date }: DateRange,
): SQL {
  return sql`${matchTenant(context, table)} and ${between(table.date, start_date, end_date)}`;
}

/** Returns the half-open interval of instants whose local date is in `range`. */
export function getRangeInstants(
  { organisation: { time_zone } }: TenantContext,
  range: DateRange,
): { start: string; end: string } {
  return {
    start: getDayStart(range.start_date, time_zone).toISOString(),
    end: getDayStart(addDays(range.end_date, 1), time_zone).toISOString(),
  };
}

/** Matches the organisation's orders that were handed over in `range`. */
export function matchHandovers(context: TenantContext, range: DateRange): SQL | undefined {
  const { start, end } = getRangeInstants(context, range);

  return and(
    matchTenant(context, workOrders),
    eq(workOrders.status, 'closed'),
    gte(workOrders.closed_at, start),
    lt(workOrders.closed_at, end),
  );
}
