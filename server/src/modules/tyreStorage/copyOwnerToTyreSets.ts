import { and, eq } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { requireClientId } from '../../database/requireClientId';
import type { WorkOrderRow } from '../../database/schema/orders';
import { tyreSets } from '../../database/schema/tyreStorage';

/** Correcting an order's client or vehicle also corrects the sets that it took in. */
export async function copyOwnerToTyreSets(
  context: TenantWriteContext,
  order: WorkOrderRow,
): Promise<void> {
  await context.database
    .update(tyreSets)
    .set({ client_id: requireClientId(order), vehicle_id: order.vehicle_id })
    .where(and(matchTenant(context, tyreSets), eq(tyreSets.order_id, order.id)));
}
