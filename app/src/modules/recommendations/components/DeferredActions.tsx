import type { Recommendation } from '@domkrat/core/recommendations/schemas';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useRow } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { Button, Row } from '../../../ui';
import { useRemoveRecommendation } from '../hooks/useRemoveRecommendation';
import { createRecommendationOperation } from '../services/recommendationOperations';

interface Props {
  recommendation: Recommendation;
  /** The vehicle's current order. */
  orderId: string;
}

/** Offers an earlier order's recommendation again, at the catalogue's current price. */
export function DeferredActions({ recommendation, orderId }: Props): ReactNode {
  const { offer, comment, photos } = recommendation;
  const item = useRow('items', offer.item_id);
  const service = useRow('services', offer.service_id);
  const enqueueOperation = useEnqueueOperation();
  const removeRecommendation = useRemoveRecommendation();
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

  return (
    <Row gap={16}>
      <Button
        fill
        label="Предложить снова"
        variant="outlined"
        size="small"
        onPress={() => runAction(copyToOrder)}
      />
      <Button
        label="Не нужно"
        variant="text"
        size="small"
        onPress={() => removeRecommendation(recommendation)}
      />
    </Row>
  );
}
