import { and } from 'drizzle-orm';
import type { TenantContext } from '../context';
import { matchAnyElement } from './clientConditions';
import { matchTenant } from './conditions';
import { clients, vehicles } from './schema/clients';

/** Maps each id of a merged client or vehicle to the id of the record that remains. */
export async function findRemainingIds(
  context: TenantContext,
  ids: readonly string[],
): Promise<Map<string, string>> {
  if (ids.length === 0) {
    return new Map();
  }

  const vehicleRows = context.database
    .select({ id: vehicles.id, merged_ids: vehicles.merged_ids })
    .from(vehicles)
    .where(and(matchTenant(context, vehicles), matchAnyElement(vehicles.merged_ids, ids)));
  const rows = await context.database
    .select({ id: clients.id, merged_ids: clients.merged_ids })
    .from(clients)
    .where(and(matchTenant(context, clients), matchAnyElement(clients.merged_ids, ids)))
    .unionAll(vehicleRows);

  return new Map(rows.flatMap((row) => row.merged_ids.map((id) => [id, row.id] as const)));
}
