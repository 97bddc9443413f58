import { and, eq } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import type { WorkOrderRow } from '../../database/schema/orders';
import { recommendations } from '../../database/schema/recommendations';

export async function copyVehicleToRecommendations(
  context: TenantWriteContext,
  { id, vehicle_id }: WorkOrderRow,
): Promise<void> {
  await context.database
    .update(recommendations)
    .set({ vehicle_id })
    .where(and(matchTenant(context, recommendations), eq(recommendations.order_id, id)));
}
