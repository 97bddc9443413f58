import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import { getLocalDate } from '@domkrat/core/common/localTime';
import type { DueVehicle } from '@domkrat/core/dueServices/schemas';
import { and, eq, gte, lt, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { TenantContext } from '../../context';
import { matchAny, matchReference, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { clients, vehicles } from '../../database/schema/clients';
import { orderLines, workOrders } from '../../database/schema/orders';
import { recommendations } from '../../database/schema/recommendations';
import { matchVehicleToInvite } from './vehicleConditions';

const later = alias(recommendations, 'later');

/**
 * A recommendation stays `declined` when its offer is later sold as an ordinary line. A free-text
 * offer or line has no catalogue id, so the names are compared too.
 */
function matchDeclinedWork(
  context: TenantContext,
  table: typeof recommendations | typeof later,
): SQL | undefined {
  const laterSales = context.database
    .select({ id: orderLines.id })
    .from(workOrders)
    .innerJoin(orderLines, matchReference(orderLines, orderLines.order_id, workOrders))
    .where(
      and(
        matchTenant(context, workOrders),
        eq(workOrders.vehicle_id, table.vehicle_id),
        eq(workOrders.status, 'closed'),
        gte(workOrders.closed_at, table.answered_at),
        lt(orderLines.returned_qty, orderLines.qty),
        or(
          sql`coalesce(${orderLines.service_id}, ${orderLines.item_id})::text
            in (${table.offer} ->> 'service_id', ${table.offer} ->> 'item_id')`,
          sql`lower(${orderLines.name}) = lower(${table.offer} ->> 'name')`,
        ),
      ),
    );

  return and(
    matchTenant(context, table),
    // The literal selects the partial index.
    sql`${table.is_urgent} and ${table.status} = 'declined'`,
    notExists(laterSales),
  );
}

/** Lists each vehicle once, at its latest refusal of urgent work, latest first. */
export async function listVehiclesWithDeclinedWork(
  context: TenantContext,
  query: PageQuery,
): Promise<ListResponse<DueVehicle>> {
  const { database, organisation } = context;
  const { vehicle_id, offer, answered_at, created_at, sequence } = recommendations;
  const pagination = createPagination(query, answered_at, sequence);

  const laterRefusals = database
    .select({ id: later.id })
    .from(later)
    .where(
      and(
        matchDeclinedWork(context, later),
        eq(later.vehicle_id, vehicle_id),
        sql`(${later.answered_at}, ${later.sequence}) > (${answered_at}, ${sequence})`,
      ),
    );
  const latestRefusals = await database
    .select({ id: vehicles.id, answered_at, sequence })
    .from(recommendations)
    .innerJoin(vehicles, matchReference(recommendations, vehicle_id, vehicles))
    .innerJoin(clients, matchReference(vehicles, vehicles.client_id, clients))
    .where(
      and(
        matchDeclinedWork(context, recommendations),
        notExists(laterRefusals),
        matchVehicleToInvite(context),
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  const page = pagination.buildPage(latestRefusals);

  const vehicleIds = page.data.map((row) => row.id);
  const refusals = await database
    .select({ vehicle_id, offer, answered_at, created_at })
    .from(recommendations)
    .where(and(matchDeclinedWork(context, recommendations), matchAny(vehicle_id, vehicleIds)))
    .orderBy(sequence);
  const jobs = refusals.map((refusal) => ({
    ...refusal.offer,
    vehicle_id: refusal.vehicle_id,
    date: getLocalDate(refusal.answered_at ?? refusal.created_at, organisation.time_zone),
  }));

  return {
    ...page,
    data: vehicleIds.map((id) => ({ id, jobs: jobs.filter((job) => job.vehicle_id === id) })),
  };
}
