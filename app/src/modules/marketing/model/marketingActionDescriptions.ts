import type { ActionDescriptions } from '../../../common/actionDescriptions';

function describeReview({ rating, text }: Record<string, unknown>): (string | false)[] {
  return [`Оценка: ${String(rating)} из 5`, text !== '' && String(text)];
}

export const marketingActionDescriptions: ActionDescriptions = {
  'review.saved': ['Получен отзыв', describeReview],
  'review.updated': ['Отзыв исправлен', describeReview],
  'review.deleted': ['Отзыв удалён', describeReview],
  'review.handled': ['Отзыв разобран', ({ note }) => [String(note)]],
  'client.consent_given': [
    'Клиент согласился на рассылку',
    ({ name, consent_text }) => [`${String(name)}: «${String(consent_text)}»`],
  ],
  'client.consent_withdrawn': ['Клиент отказался от рассылки', ({ name }) => [String(name)]],
  'campaign.created': [
    'Запущена рассылка',
    ({ client_count }) => [`Выбрано клиентов: ${String(client_count)}`],
  ],
};
