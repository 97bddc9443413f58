import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import type {
  UnknownCostCounts,
  UnknownCostItem,
  UnknownCostLine,
  UnknownCostLineQuery,
} from '@domkrat/core/finance/unknownCostSchemas';
import { and, exists, gt, ne, or, sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { orderLines } from '../../database/schema/orders';
import { items } from '../../database/schema/stock';
import { stockAllocations } from '../../database/schema/stockLots';
import { countFlaggedLines, listFlaggedLines } from './flaggedLines';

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
  return {
    line_count: await countFlaggedLines(context, orderLines.is_cost_unknown, range),
    item_count: await context.database.$count(items, matchValuedItems(context)),
  };
}

export function listUnknownCostLines(
  context: TenantContext,
  query: UnknownCostLineQuery,
): Promise<ListResponse<UnknownCostLine>> {
  return listFlaggedLines(context, orderLines.is_cost_unknown, query);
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
