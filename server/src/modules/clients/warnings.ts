import { isStandardVin, isUnusualPlate, suggestRussianPlate } from '@domkrat/core/clients/plates';
import { ACTIVE_ORDER_STATUSES } from '@domkrat/core/orders/orderStatus';
import { and, eq, ne, not } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchClientPhones } from '../../database/clientConditions';
import { matchAny, matchTenant } from '../../database/conditions';
import { clients, vehicles, type VehicleRow } from '../../database/schema/clients';
import { workOrders } from '../../database/schema/orders';

export async function warnAboutDuplicatePhone(
  context: TenantWriteContext,
  clientId: string,
  phones: readonly string[],
): Promise<void> {
  if (phones.length === 0) {
    return;
  }

  const [duplicate] = await context.database
    .select({ client_id: clients.id, name: clients.name })
    .from(clients)
    .where(
      and(
        matchTenant(context, clients),
        matchClientPhones(phones),
        ne(clients.id, clientId),
        not(clients.archived),
      ),
    )
    .limit(1);

  if (duplicate) {
    context.warnings.push({ code: 'duplicate_phone', details: duplicate });
  }
}

export async function warnAboutPlate(
  context: TenantWriteContext,
  vehicleId: string,
  plate: string | undefined,
): Promise<void> {
  if (!plate) {
    return;
  }
  if (isUnusualPlate(plate)) {
    const details = { plate, suggested_plate: suggestRussianPlate(plate) };
    context.warnings.push({ code: 'unusual_plate', details });
  }

  const [duplicate] = await context.database
    .select({ vehicle_id: vehicles.id, plate: vehicles.plate })
    .from(vehicles)
    .where(
      and(
        matchTenant(context, vehicles),
        eq(vehicles.plate, plate),
        ne(vehicles.id, vehicleId),
        not(vehicles.archived),
      ),
    )
    .limit(1);

  if (duplicate) {
    context.warnings.push({ code: 'duplicate_plate', details: duplicate });
  }
}

export function warnAboutUnusualVin(context: TenantWriteContext, vin: string | undefined): void {
  if (vin && !isStandardVin(vin)) {
    context.warnings.push({ code: 'unusual_vin', details: { vin } });
  }
}

/** Warns about an estimate or an open order that stays with the vehicle's previous owner. */
export async function warnAboutUnfinishedOrder(
  context: TenantWriteContext,
  vehicle: VehicleRow,
): Promise<void> {
  const [order] = await context.database
    .select({ order_id: workOrders.id, number: workOrders.number })
    .from(workOrders)
    .where(
      and(
        matchTenant(context, workOrders),
        eq(workOrders.vehicle_id, vehicle.id),
        eq(workOrders.client_id, vehicle.client_id),
        matchAny(workOrders.status, ['draft', ...ACTIVE_ORDER_STATUSES]),
      ),
    )
    .limit(1);

  if (order) {
    context.warnings.push({ code: 'order_keeps_previous_owner', details: order });
  }
}
