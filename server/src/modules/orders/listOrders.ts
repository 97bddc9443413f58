import type { ListResponse } from '@domkrat/core/api/envelope';
import type { OrderListQuery } from '@domkrat/core/orders/inputSchemas';
import type { OrderSummary } from '@domkrat/core/orders/schemas';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import { and, eq, getTableColumns, lt, ne, or, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchAny, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { workOrders } from '../../database/schema/orders';

const summaryColumns = {
  ...pick(getTableColumns(workOrders), [
    'id',
    'number',
    'kind',
    'client_id',
    'vehicle_id',
    'column_id',
    'status',
    'total',
    'paid',
    'points_spent',
    'returned_amount',
    'written_off_amount',
    'complaint',
    'mileage',
    'created_at',
    'accepted_at',
  ]),
  lines: sql<OrderSummary['lines']>`(
    select coalesce(json_agg(line order by line.sequence), '[]')
    from (
      select sequence, kind, item_id, service_id, name, unit, qty, price
      from order_lines
      where order_lines.org_id = work_orders.org_id and order_id = work_orders.id
    ) line
  )`,
  receipts: sql<OrderSummary['receipts']>`(
    select coalesce(json_agg(json_build_object('status', status) order by sequence), '[]')
    from fiscal_documents
    where fiscal_documents.org_id = work_orders.org_id and order_id = work_orders.id
  )`,
};

export async function listOrders(
  context: TenantContext,
  query: OrderListQuery,
): Promise<ListResponse<OrderSummary>> {
  const pagination = createPagination(query, workOrders.number, workOrders.id);
  const searchCondition = or(
    query.search_number === undefined ? undefined : eq(workOrders.number, query.search_number),
    query.search_client_ids && matchAny(workOrders.client_id, query.search_client_ids),
    query.search_vehicle_ids && matchAny(workOrders.vehicle_id, query.search_vehicle_ids),
  );

  const rows = await context.database
    .select(summaryColumns)
    .from(workOrders)
    .where(
      and(
        matchTenant(context, workOrders),
        query.client_id ? eq(workOrders.client_id, query.client_id) : undefined,
        query.vehicle_id ? eq(workOrders.vehicle_id, query.vehicle_id) : undefined,
        query.status && eq(workOrders.status, query.status),
        query.closed_before ? lt(workOrders.closed_at, query.closed_before) : undefined,
        // A cancelled imported order was a mistake of data entry and is not a part of the history.
        or(ne(workOrders.kind, 'imported'), ne(workOrders.status, 'cancelled')),
        searchCondition,
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(rows.map((row) => ({ ...row, amount_due: calculateAmountDue(row) })));
}
