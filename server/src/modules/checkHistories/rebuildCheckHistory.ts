import { compactResults } from '@domkrat/core/inspections/checkHistory';
import type { CheckResult } from '@domkrat/core/inspections/schemas';
import { and, not } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchAny, matchReference, matchRow, matchTenant } from '../../database/conditions';
import { checkHistories, inspectionChecks, inspections } from '../../database/schema/inspections';
import { workOrders } from '../../database/schema/orders';
import type { MergeIds } from '../../mergeReference';

function listResults(context: TenantWriteContext, vehicleIds: string[]): Promise<CheckResult[]> {
  return context.database
    .select({
      name: inspectionChecks.name,
      status: inspectionChecks.status,
      measurement: inspectionChecks.measurement,
      measurement_unit: inspectionChecks.measurement_unit,
      order_id: inspections.order_id,
      inspected_at: inspections.created_at,
    })
    .from(workOrders)
    .innerJoin(inspections, matchReference(inspections, inspections.order_id, workOrders))
    .innerJoin(
      inspectionChecks,
      matchReference(inspectionChecks, inspectionChecks.inspection_id, inspections),
    )
    .where(
      and(
        matchTenant(context, workOrders),
        matchAny(workOrders.vehicle_id, vehicleIds),
        not(inspections.is_removed),
      ),
    );
}

async function saveResults(
  context: TenantWriteContext,
  vehicleId: string,
  results: CheckResult[],
): Promise<void> {
  if (results.length === 0) {
    await context.database
      .delete(checkHistories)
      .where(matchRow(context, checkHistories, vehicleId));
    return;
  }

  const fields = { results, updated_at: context.now };
  await context.database
    .insert(checkHistories)
    .values({ ...fields, org_id: context.organisation.id, id: vehicleId })
    .onConflictDoUpdate({ target: [checkHistories.org_id, checkHistories.id], set: fields });
}

/** Does nothing for an order without a vehicle. */
export async function rebuildCheckHistory(
  context: TenantWriteContext,
  vehicleId: string | null,
): Promise<void> {
  if (vehicleId) {
    await saveResults(context, vehicleId, compactResults(await listResults(context, [vehicleId])));
  }
}

/** Reads the orders of both vehicles, so it can run before or after they have moved. */
export async function mergeCheckHistories(
  context: TenantWriteContext,
  { sourceId, targetId }: MergeIds,
): Promise<void> {
  const results = await listResults(context, [sourceId, targetId]);

  await saveResults(context, sourceId, []);
  await saveResults(context, targetId, compactResults(results));
}
