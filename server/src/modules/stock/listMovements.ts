import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import type { StockMovement } from '@domkrat/core/stock/schemas';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { workOrders } from '../../database/schema/orders';
import { stockMovements, stocktakes } from '../../database/schema/stock';
import { getItemRow } from './queries';
import { redactCost } from './redactCost';

export async function listMovements(
  context: EmployeeContext,
  itemId: string,
  query: PageQuery,
): Promise<ListResponse<StockMovement>> {
  const item = await getItemRow(context, itemId);
  const pagination = createPagination(query, stockMovements.at, stockMovements.sequence);

  const rows = await context.database
    .select({
      ...getTableColumns(stockMovements),
      document_number: sql<number | null>`coalesce(${workOrders.number}, ${stocktakes.number})`,
    })
    .from(stockMovements)
    .leftJoin(workOrders, matchReference(stockMovements, stockMovements.ref_id, workOrders))
    .leftJoin(stocktakes, matchReference(stockMovements, stockMovements.ref_id, stocktakes))
    .where(
      and(
        matchTenant(context, stockMovements),
        eq(stockMovements.item_id, item.id),
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(rows.map((row) => redactCost(context, row)));
}
