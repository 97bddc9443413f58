import type { RecommendationResponseCode } from '@domkrat/core/recommendations/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const recommendationCodeMessages: CodeMessages<RecommendationResponseCode> = {
  recommendation_closed: ({ status }) =>
    status === 'approved'
      ? 'Клиент уже согласовал рекомендацию. Измените или удалите строку в заказе.'
      : 'Рекомендацию уже удалили. Если она нужна, добавьте её снова.',
};
