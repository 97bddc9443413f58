import type { ActionDescriptions } from '../../../common/actionDescriptions';

export const marketingActionDescriptions: ActionDescriptions = {
  'review.saved': [
    'Получен отзыв',
    ({ rating, text }) => [`Оценка: ${String(rating)} из 5`, text !== '' && String(text)],
  ],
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
