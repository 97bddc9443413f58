// Every statement that changes `recommendations` is in this file.
import { and, eq } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import type { WorkOrderRow } from '../../database/schema/orders';
import { recommendations } from '../../database/schema/recommendations';

type NewRecommendation = Omit<typeof recommendations.$inferInsert, 'org_id' | 'revision'>;

export async function insertRecommendation(
  context: TenantWriteContext,
  recommendation: NewRecommendation,
): Promise<void> {
  await context.database
    .insert(recommendations)
    .values({ ...recommendation, org_id: context.organisation.id });
}

export async function saveRecommendationChanges(
  context: TenantWriteContext,
  id: string,
  changes: Partial<Omit<NewRecommendation, 'id'>>,
): Promise<void> {
  await context.database
    .update(recommendations)
    .set(changes)
    .where(matchRow(context, recommendations, id));
}

export async function copyVehicleToRecommendations(
  context: TenantWriteContext,
  { id, vehicle_id }: WorkOrderRow,
): Promise<void> {
  await context.database
    .update(recommendations)
    .set({ vehicle_id })
    .where(and(matchTenant(context, recommendations), eq(recommendations.order_id, id)));
}
