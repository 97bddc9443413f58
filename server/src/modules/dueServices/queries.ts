import type { LocalDate } from '@domkrat/core/common/localTime';
import { and, between, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchAny, matchReference, matchTenant } from '../../database/conditions';
import { selectDate } from '../../database/opaqueValues';
import { catalogueServices } from '../../database/schema/catalogue';
import { clients, vehicles } from '../../database/schema/clients';
import { dueServices } from '../../database/schema/dueServices';
import { matchVehicleToInvite } from './vehicleConditions';

type DueServiceRow = typeof dueServices.$inferSelect;

export type NamedDueService = Pick<
  DueServiceRow,
  'id' | 'vehicle_id' | 'service_id' | 'due_date'
> & { name: string };

/** `condition` can refer to `dueServices`, `vehicles` and `clients`. */
export function listInvitationDates(
  context: TenantContext,
  condition: SQL | undefined,
  { order = [], rowLimit }: { order?: SQL[]; rowLimit: number },
): Promise<Pick<DueServiceRow, 'vehicle_id' | 'due_date'>[]> {
  return context.database
    .select({ vehicle_id: dueServices.vehicle_id, due_date: dueServices.due_date })
    .from(dueServices)
    .innerJoin(vehicles, matchReference(dueServices, dueServices.vehicle_id, vehicles))
    .innerJoin(clients, matchReference(vehicles, vehicles.client_id, clients))
    .where(and(matchTenant(context, dueServices), matchVehicleToInvite(context), condition))
    .orderBy(...order)
    .limit(rowLimit);
}

/** Returns the earliest first. Both dates are inclusive. */
export function listServicesDueBetween(
  context: TenantContext,
  vehicleIds: string[],
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<NamedDueService[]> {
  const { id, vehicle_id, service_id, due_date } = dueServices;

  return context.database
    .select({ id, vehicle_id, service_id, due_date, name: catalogueServices.name })
    .from(dueServices)
    .innerJoin(catalogueServices, matchReference(dueServices, service_id, catalogueServices))
    .where(
      and(
        matchTenant(context, dueServices),
        matchAny(vehicle_id, vehicleIds),
        between(due_date, selectDate(startDate), selectDate(endDate)),
      ),
    )
    .orderBy(due_date, catalogueServices.name);
}
