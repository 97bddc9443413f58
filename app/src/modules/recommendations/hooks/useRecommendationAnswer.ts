import type { Answer, Offer, Recommendation } from '@domkrat/core/recommendations/schemas';
import { useState } from 'react';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { useRepairedPayload } from '../../../sync/useRepairedPayload';
import { answerRecommendationOperation } from '../services/recommendationOperations';

interface RecommendationAnswer {
  offer: Offer;
  recordAnswer: (answer: Answer, alternativeIndex?: number) => Promise<boolean>;
}

export function useRecommendationAnswer(recommendation: Recommendation): RecommendationAnswer {
  const enqueueOperation = useEnqueueOperation();
  // A sync must not replace the offer that the employee has just quoted to the client.
  const [{ id, offer }] = useState(recommendation);

  return {
    offer,
    recordAnswer: (answer, alternative_index) =>
      enqueueOperation(answerRecommendationOperation, { id, answer, offer, alternative_index }),
  };
}

/** True while a rejected answer to the recommendation is under repair. */
export function useIsAnswerRepaired({ id }: Recommendation): boolean {
  return useRepairedPayload(answerRecommendationOperation)?.id === id;
}
