import type { WriteContext } from '../../context';
import { assertRecommendationOpen } from './assertRecommendationOpen';
import { auditRecommendation } from './auditRecommendation';
import { getRecommendation } from './queries';
import { saveRecommendationChanges } from './recommendationWrites';

export async function removeRecommendation(context: WriteContext, id: string): Promise<string> {
  const recommendation = await getRecommendation(context, id);
  if (recommendation.status === 'removed') {
    return id;
  }
  assertRecommendationOpen(recommendation);

  await saveRecommendationChanges(context, id, { status: 'removed' });
  auditRecommendation(context, 'removed', recommendation);
  return id;
}
