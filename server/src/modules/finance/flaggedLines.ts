// Reads the lines handed over in a period that have `flag`, a boolean column with a partial index.
import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { and, count, getTableColumns, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { TenantContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { orderLines, workOrders, type OrderLineRow } from '../../database/schema/orders';
import { getAggregateRow } from './analytics/aggregates';
import { matchHandovers } from './rangeConditions';

const lineOrderCondition = matchReference(orderLines, orderLines.order_id, workOrders);

function matchFlaggedLines(
  context: TenantContext,
  flag: AnyPgColumn,
  range: DateRange,
): SQL | undefined {
  return and(matchTenant(context, orderLines), flag, matchHandovers(context, range));
}

export async function countFlaggedLines(
  context: TenantContext,
  flag: AnyPgColumn,
  range: DateRange,
): Promise<number> {
  const { lineCount } = await getAggregateRow(
    context.database
      .select({ lineCount: count() })
      .from(orderLines)
      .innerJoin(workOrders, lineOrderCondition)
      .where(matchFlaggedLines(context, flag, range)),
  );
  return lineCount;
}

export async function listFlaggedLines(
  context: TenantContext,
  flag: AnyPgColumn,
  query: DateRange & PageQuery,
): Promise<ListResponse<OrderLineRow & { order_number: number; closed_at: string | null }>> {
  const pagination = createPagination(query, orderLines.sequence, orderLines.id);

  const rows = await context.database
    .select({
      ...getTableColumns(orderLines),
      order_number: workOrders.number,
      closed_at: workOrders.closed_at,
    })
    .from(orderLines)
    .innerJoin(workOrders, lineOrderCondition)
    .where(and(matchFlaggedLines(context, flag, query), pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  return pagination.buildPage(rows);
}
