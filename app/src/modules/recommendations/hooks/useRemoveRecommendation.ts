import type { Recommendation } from '@domkrat/core/recommendations/schemas';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { removeRecommendationOperation } from '../services/recommendationOperations';

/** The returned function asks for confirmation and resolves to true after the removal. */
export function useRemoveRecommendation(): (recommendation: Recommendation) => Promise<boolean> {
  const enqueueOperation = useEnqueueOperation();

  return async ({ id, offer }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить рекомендацию?',
      message: `Мы больше не предложим клиенту: ${offer.name}.`,
      confirmLabel: 'Удалить',
      isDestructive: true,
    });
    return isConfirmed && enqueueOperation(removeRecommendationOperation, { id });
  };
}
