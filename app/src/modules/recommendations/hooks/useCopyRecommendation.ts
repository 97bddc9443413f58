import type { Recommendation } from '@domkrat/core/recommendations/schemas';
import { randomUUID } from 'expo-crypto';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useRow } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { createRecommendationOperation } from '../services/recommendationOperations';

/** The returned function copies `recommendation` to the order, at the catalogue's current price. */
export function useCopyRecommendation(
  recommendation: Recommendation,
  orderId: string,
): () => Promise<unknown> {
  const { offer, comment, photos } = recommendation;
  const item = useRow('items', offer.item_id);
  const service = useRow('services', offer.service_id);
  const enqueueOperation = useEnqueueOperation();
  const { runAction } = useAsyncAction();

  function copyToOrder(): Promise<boolean> {
    return enqueueOperation(createRecommendationOperation, {
      id: randomUUID(),
      order_id: orderId,
      previous_id: recommendation.id,
      offer: { ...offer, price: (item ?? service ?? offer).price },
      comment,
      photos,
    });
  }

  return () => runAction(copyToOrder);
}
