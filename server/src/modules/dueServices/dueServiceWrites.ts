import type { DueService } from '@domkrat/core/dueServices/schemas';
import { and } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { matchAny, matchRows, matchTenant } from '../../database/conditions';
import { insertRows } from '../../database/insertRows';
import { dueServices } from '../../database/schema/dueServices';
import { loadDueServices, type VehicleDueService } from './loadDueServices';

/** A due date that moves keeps its key, and so gets no second reminder. */
function getReminderKey(
  row: Pick<VehicleDueService, 'vehicle_id' | 'service_id' | 'performed_date'>,
): string {
  return `${row.vehicle_id} ${row.service_id} ${row.performed_date}`;
}

/** Stores the result of `loadDueServices`. Every write that changes a finished order's part in it calls this. */
export async function refreshDueServices(
  context: TenantWriteContext,
  optionalVehicleIds: (string | null | undefined)[],
  handedOverOrderId?: string,
): Promise<DueService[]> {
  const vehicleIds = compact(optionalVehicleIds);
  if (vehicleIds.length === 0) {
    return [];
  }

  const rows = await loadDueServices(context, vehicleIds, handedOverOrderId);
  const previousRows = await context.database
    .delete(dueServices)
    .where(and(matchTenant(context, dueServices), matchAny(dueServices.vehicle_id, vehicleIds)))
    .returning();

  const remindedKeys = new Set(previousRows.filter((row) => row.is_reminded).map(getReminderKey));
  await insertRows(
    context,
    dueServices,
    rows.map((row) => ({ ...row, is_reminded: remindedKeys.has(getReminderKey(row)) })),
  );
  return rows;
}

export async function markServicesReminded(
  context: TenantWriteContext,
  ids: string[],
): Promise<void> {
  await context.database
    .update(dueServices)
    .set({ is_reminded: true })
    .where(matchRows(context, dueServices, ids));
}
