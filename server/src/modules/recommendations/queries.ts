import { and, eq, ne } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchRow, matchRows, matchTenant } from '../../database/conditions';
import { recommendations, type RecommendationRow } from '../../database/schema/recommendations';
import { NotFoundError } from '../../errors';

const IS_VISIBLE = ne(recommendations.status, 'removed');

export async function getRecommendation(
  context: TenantContext,
  id: string,
): Promise<RecommendationRow> {
  const [recommendation] = await context.database
    .select()
    .from(recommendations)
    .where(matchRow(context, recommendations, id));

  if (!recommendation) {
    throw new NotFoundError('Recommendation', id);
  }
  return recommendation;
}

export function listVisibleRecommendationsByIds(
  context: TenantContext,
  ids: string[],
): Promise<RecommendationRow[]> {
  return context.database
    .select()
    .from(recommendations)
    .where(and(matchRows(context, recommendations, ids), IS_VISIBLE));
}

export function listOrderRecommendations(
  context: TenantContext,
  orderId: string,
): Promise<RecommendationRow[]> {
  return context.database
    .select()
    .from(recommendations)
    .where(
      and(matchTenant(context, recommendations), eq(recommendations.order_id, orderId), IS_VISIBLE),
    )
    .orderBy(recommendations.sequence);
}
