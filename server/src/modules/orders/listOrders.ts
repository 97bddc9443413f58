import type { ListResponse } from '@domkrat/core/api/envelope';
import type { OrderListQuery } from '@domkrat/core/orders/inputSchemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { and, eq, lt, or } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { matchAny, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { listOrderDetails } from './orderDetails';
import { workOrders } from './tables';

export async function listOrders(
  context: EmployeeContext,
  query: OrderListQuery,
): Promise<ListResponse<WorkOrder>> {
  const pagination = createPagination(query, workOrders.number, workOrders.id);
  const searchCondition = or(
    query.search_number === undefined ? undefined : eq(workOrders.number, query.search_number),
    query.search_client_ids && matchAny(workOrders.client_id, query.search_client_ids),
    query.search_vehicle_ids && matchAny(workOrders.vehicle_id, query.search_vehicle_ids),
  );

  const keys = await context.database
    .select({ id: workOrders.id, number: workOrders.number })
    .from(workOrders)
    .where(
      and(
        matchTenant(context, workOrders),
        query.client_id ? eq(workOrders.client_id, query.client_id) : undefined,
        query.vehicle_id ? eq(workOrders.vehicle_id, query.vehicle_id) : undefined,
        query.status && eq(workOrders.status, query.status),
        query.closed_before ? lt(workOrders.closed_at, query.closed_before) : undefined,
        searchCondition,
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  const page = pagination.buildPage(keys);
  const ids = page.data.map((key) => key.id);
  return { ...page, data: await listOrderDetails(context, ids) };
}
