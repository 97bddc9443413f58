import type { Inspection } from '@domkrat/core/inspections/schemas';
import { and, desc, eq, getTableColumns, not, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchAny, matchReference, matchTenant } from '../../database/conditions';
import { getRowById, listRowsByIds } from '../../database/rowsById';
import {
  inspectionChecks,
  inspections,
  type InspectionCheckRow,
  type InspectionRow,
} from '../../database/schema/inspections';
import { workOrders } from '../../database/schema/orders';

export function listChecks(
  context: TenantContext,
  inspectionIds: string[],
): Promise<InspectionCheckRow[]> {
  return context.database
    .select()
    .from(inspectionChecks)
    .where(
      and(
        matchTenant(context, inspectionChecks),
        matchAny(inspectionChecks.inspection_id, inspectionIds),
      ),
    )
    .orderBy(inspectionChecks.sequence);
}

async function attachChecks(context: TenantContext, rows: InspectionRow[]): Promise<Inspection[]> {
  if (rows.length === 0) {
    return [];
  }

  const ids = rows.map((row) => row.id);
  const checksById = groupBy(await listChecks(context, ids), (check) => check.inspection_id);
  return rows.map((row) => ({ ...row, checks: checksById[row.id] ?? [] }));
}

export async function getInspection(context: TenantContext, id: string): Promise<Inspection> {
  const row = await getRowById(context, inspections, id);
  return { ...row, checks: await listChecks(context, [id]) };
}

export async function listInspectionsByIds(
  context: TenantContext,
  ids: string[],
): Promise<Inspection[]> {
  return attachChecks(context, await listRowsByIds(context, inspections, ids));
}

/** Returns the newest first, without the removed ones. */
async function listInspections(context: TenantContext, orderCondition: SQL): Promise<Inspection[]> {
  const rows = await context.database
    .select(getTableColumns(inspections))
    .from(inspections)
    .innerJoin(workOrders, matchReference(inspections, inspections.order_id, workOrders))
    .where(and(matchTenant(context, workOrders), orderCondition, not(inspections.is_removed)))
    .orderBy(desc(inspections.created_at));

  return attachChecks(context, rows);
}

export function listOrderInspections(
  context: TenantContext,
  order: { id: string },
): Promise<Inspection[]> {
  return listInspections(context, eq(workOrders.id, order.id));
}

export function listVehicleInspections(
  context: TenantContext,
  vehicle: { id: string },
): Promise<Inspection[]> {
  return listInspections(context, eq(workOrders.vehicle_id, vehicle.id));
}
