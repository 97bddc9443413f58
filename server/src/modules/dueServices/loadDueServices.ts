import { getLocalDate } from '@domkrat/core/common/localTime';
import { buildSearchKey } from '@domkrat/core/common/search';
import {
  calculateDueServices,
  type PeriodicService,
  type Visit,
} from '@domkrat/core/dueServices/calculateDueServices';
import type { DueService } from '@domkrat/core/dueServices/schemas';
import { and, eq, isNotNull, lt, ne, not, or } from 'drizzle-orm';
import { groupBy, uniq, uniqBy } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchAny, matchReference, matchTenant } from '../../database/conditions';
import { catalogueServices } from '../../database/schema/catalogue';
import { orderLines, workOrders, type WorkOrderRow } from '../../database/schema/orders';

export type VehicleDueService = DueService & { vehicle_id: string };

/** An order with one of its service lines, or with nulls when it has none. */
interface HistoryRow extends Pick<
  WorkOrderRow,
  'id' | 'vehicle_id' | 'status' | 'mileage' | 'created_at' | 'accepted_at' | 'closed_at'
> {
  service_id: string | null;
  line_name: string | null;
}

function listPeriodicServices(context: TenantContext): Promise<PeriodicService[]> {
  const { id, name, interval_months, interval_km, archived } = catalogueServices;

  return context.database
    .select({ id, name, interval_months, interval_km })
    .from(catalogueServices)
    .where(
      and(
        matchTenant(context, catalogueServices),
        not(archived),
        or(isNotNull(interval_months), isNotNull(interval_km)),
      ),
    );
}

function listHistoryRows(context: TenantContext, vehicleIds: string[]): Promise<HistoryRow[]> {
  const { id, vehicle_id, status, mileage, created_at, accepted_at, closed_at } = workOrders;
  const orderFields = { id, vehicle_id, status, mileage, created_at, accepted_at, closed_at };

  return context.database
    .select({ ...orderFields, service_id: orderLines.service_id, line_name: orderLines.name })
    .from(workOrders)
    .leftJoin(
      orderLines,
      and(
        matchReference(orderLines, orderLines.order_id, workOrders),
        eq(orderLines.kind, 'service'),
        lt(orderLines.returned_qty, orderLines.qty),
      ),
    )
    .where(
      and(matchTenant(context, workOrders), matchAny(vehicle_id, vehicleIds), ne(status, 'draft')),
    )
    .orderBy(created_at);
}

/**
 * Calculates the due services from the vehicles' orders. The order `handedOverOrderId` counts as
 * handed over now.
 */
export async function loadDueServices(
  context: TenantContext,
  vehicleIds: string[],
  handedOverOrderId?: string,
): Promise<VehicleDueService[]> {
  const services = await listPeriodicServices(context);
  if (services.length === 0) {
    return [];
  }

  const { time_zone } = context.organisation;
  const serviceIdsByName = new Map(services.map(({ id, name }) => [buildSearchKey([name]), id]));
  const rows = await listHistoryRows(context, vehicleIds);
  const rowsByOrderId = groupBy(rows, (row) => row.id);
  const ordersByVehicleId = groupBy(
    uniqBy(rows, (row) => row.id),
    (order) => order.vehicle_id ?? '',
  );

  function buildVisit(order: HistoryRow): Visit {
    const storedHandoverTime = order.status === 'closed' ? order.closed_at : null;
    const handoverTime = order.id === handedOverOrderId ? context.now : storedHandoverTime;

    return {
      intakeDate: getLocalDate(order.accepted_at ?? order.created_at, time_zone),
      mileage: order.mileage,
      handoverDate: handoverTime && getLocalDate(handoverTime, time_zone),
      // An imported or typed line has no `service_id`, and counts by its name.
      serviceIds: (rowsByOrderId[order.id] ?? []).flatMap(
        (row) => row.service_id ?? serviceIdsByName.get(buildSearchKey([row.line_name])) ?? [],
      ),
    };
  }

  return uniq(vehicleIds).flatMap((vehicle_id) => {
    const visits = (ordersByVehicleId[vehicle_id] ?? []).map(buildVisit);
    return calculateDueServices(services, visits).map((service) => ({ ...service, vehicle_id }));
  });
}
