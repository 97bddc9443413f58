import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import type {
  UnknownCostCounts,
  UnknownCostItem,
  UnknownCostLine,
  UnknownCostLineQuery,
} from '@domkrat/core/finance/unknownCostSchemas';
import {
  and,
  count,
  eq,
  exists,
  getTableColumns,
  gt,
  gte,
  lt,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { orderLines, workOrders } from '../../database/schema/orders';
import { items } from '../../database/schema/stock';
import { stockAllocations } from '../../database/schema/stockLots';
import { getAggregateRow } from './analytics/aggregates';
import { getRangeInstants } from './rangeConditions';

const lineOrderCondition = matchReference(orderLines, orderLines.order_id, workOrders);

function matchSoldLines(context: TenantContext, range: DateRange): SQL | undefined {
  const { start, end } = getRangeInstants(context, range);

  return and(
    matchTenant(context, orderLines),
    sql`${orderLines.is_cost_unknown}`,
    eq(workOrders.status, 'closed'),
    gte(workOrders.closed_at, start),
    lt(workOrders.closed_at, end),
  );
}

/** Matches the items whose missing cost lowers the stock value or the stock losses. */
function matchValuedItems(context: TenantContext): SQL | undefined {
  const losses = context.database
    .select({ id: stockAllocations.id })
    .from(stockAllocations)
    .where(
      and(
        matchReference(stockAllocations, stockAllocations.item_id, items),
        sql`${stockAllocations.is_cost_unknown}`,
        ne(stockAllocations.source, 'order'),
      ),
    );

  return and(
    matchTenant(context, items),
    sql`${items.is_cost_unknown}`,
    or(gt(items.qty, 0), exists(losses)),
  );
}

export async function countUnknownCosts(
  context: TenantContext,
  range: DateRange,
): Promise<UnknownCostCounts> {
  const { line_count } = await getAggregateRow(
    context.database
      .select({ line_count: count() })
      .from(orderLines)
      .innerJoin(workOrders, lineOrderCondition)
      .where(matchSoldLines(context, range)),
  );

  return {
    line_count,
    item_count: await context.database.$count(items, matchValuedItems(context)),
  };
}

export async function listUnknownCostLines(
  context: TenantContext,
  query: UnknownCostLineQuery,
): Promise<ListResponse<UnknownCostLine>> {
  const pagination = createPagination(query, orderLines.sequence, orderLines.id);

  const rows = await context.database
    .select({
      ...getTableColumns(orderLines),
      order_number: workOrders.number,
      closed_at: workOrders.closed_at,
    })
    .from(orderLines)
    .innerJoin(workOrders, lineOrderCondition)
    .where(and(matchSoldLines(context, query), pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  return pagination.buildPage(rows);
}

export async function listUnknownCostItems(
  context: TenantContext,
  query: PageQuery,
): Promise<ListResponse<UnknownCostItem>> {
  const pagination = createPagination(query, items.price, items.id);

  const rows = await context.database
    .select()
    .from(items)
    .where(and(matchValuedItems(context), pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  return pagination.buildPage(rows);
}
