import { isStandardVin, isUnusualPlate, suggestRussianPlate } from '@domkrat/core/clients/plates';
import { and, eq, ne, not } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchClientPhones } from '../../database/clientConditions';
import { matchTenant } from '../../database/conditions';
import { clients, vehicles } from '../../database/schema/clients';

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
