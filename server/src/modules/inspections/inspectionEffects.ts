import type { Details } from '@domkrat/core/api/envelope';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { inspections, type InspectionRow } from '../../database/schema/inspections';
import { workOrders } from '../../database/schema/orders';
import { rebuildCheckHistory } from '../checkHistories/rebuildCheckHistory';

type InspectionReference = Pick<InspectionRow, 'id' | 'order_id' | 'name'>;

/** Follows every change of an inspection or its checks: syncs it and rebuilds the vehicle's history. */
export async function saveInspectionChange(
  context: TenantWriteContext,
  inspection: InspectionReference,
  changes: { is_removed?: boolean } = {},
): Promise<void> {
  await context.database
    .update(inspections)
    .set({ ...changes, updated_at: context.now })
    .where(matchRow(context, inspections, inspection.id));

  const order = await getRowById(context, workOrders, inspection.order_id);
  await rebuildCheckHistory(context, order.vehicle_id);
}

export function auditInspection(
  context: TenantWriteContext,
  eventName:
    | 'started'
    | 'removed'
    | 'restored'
    | 'check_changed'
    | 'photo_removed'
    | 'remaining_passed'
    | 'pass_undone',
  { id, order_id, name }: InspectionReference,
  details: Details = {},
): void {
  context.auditEvents.push({
    action: `inspection.${eventName}`,
    entity_id: id,
    order_id,
    details: { name, ...details },
  });
}
