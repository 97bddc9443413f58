import type { UpdateRecommendationInput } from '@domkrat/core/recommendations/schemas';
import { isEqual } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { mergePatch } from '../../writes/mergePatch';
import { assertRecommendationOpen } from '../recommendations/assertRecommendationOpen';
import { auditRecommendation } from '../recommendations/auditRecommendation';
import { getRecommendation } from '../recommendations/queries';
import { saveRecommendationChanges } from '../recommendations/recommendationWrites';
import { assertOfferPermitted } from './assertOfferPermitted';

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
  await saveRecommendationChanges(context, id, { ...changes, status });
  auditRecommendation(context, 'updated', { ...recommendation, offer });
  return id;
}
