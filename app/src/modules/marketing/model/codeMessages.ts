import type { MarketingResponseCode } from '@domkrat/core/marketing/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const marketingCodeMessages: CodeMessages<MarketingResponseCode> = {
  review_before_handover: 'Отзыв можно записать только к выданному заказу.',
  review_not_editable: 'Этот отзыв оставил клиент, и изменить его может только он.',
  review_exists: 'К этому заказу уже есть отзыв. Запишите новый без заказа.',
};
