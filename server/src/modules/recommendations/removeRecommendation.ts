import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { recommendations } from '../../database/schema/recommendations';
import { auditRecommendation } from './auditRecommendation';
import { getRecommendation } from './queries';
import { assertRecommendationOpen } from './recommendationChecks';

export async function removeRecommendation(context: WriteContext, id: string): Promise<string> {
  const recommendation = await getRecommendation(context, id);
  if (recommendation.status === 'removed') {
    return id;
  }
  assertRecommendationOpen(recommendation);

  await context.database
    .update(recommendations)
    .set({ status: 'removed' })
    .where(matchRow(context, recommendations, id));
  auditRecommendation(context, 'removed', recommendation);
  return id;
}
