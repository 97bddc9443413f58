import type { UpdateRecommendationInput } from '@domkrat/core/recommendations/schemas';
import { isEqual } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { recommendations } from '../../database/schema/recommendations';
import { mergePatch } from '../../writes/mergePatch';
import { auditRecommendation } from './auditRecommendation';
import { getRecommendation } from './queries';
import { assertOfferPermitted, assertRecommendationOpen } from './recommendationChecks';

/** A changed offer needs a new answer, so it makes a declined recommendation pending again. */
export async function updateRecommendation(
  context: WriteContext,
  id: string,
  patch: UpdateRecommendationInput,
): Promise<string> {
  const recommendation = await getRecommendation(context, id);
  assertRecommendationOpen(recommendation);

  const changes = mergePatch(context, 'recommendations', recommendation, patch);
  const offer = changes.offer ?? recommendation.offer;
  await assertOfferPermitted(context, recommendation.order_id, offer, recommendation.offer);

  const status = isEqual(offer, recommendation.offer) ? recommendation.status : 'pending';
  await context.database
    .update(recommendations)
    .set({ ...changes, status })
    .where(matchRow(context, recommendations, id));
  auditRecommendation(context, 'updated', { ...recommendation, offer });
  return id;
}
