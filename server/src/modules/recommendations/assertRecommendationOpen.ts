import { isRecommendationOpen } from '@domkrat/core/recommendations/schemas';
import type { RecommendationRow } from '../../database/schema/recommendations';
import { ConflictError } from '../../errors';

export function assertRecommendationOpen({ id, status }: RecommendationRow): void {
  if (!isRecommendationOpen({ status })) {
    throw new ConflictError('recommendation_closed', `Recommendation ${id} has status ${status}`, {
      status,
    });
  }
}
