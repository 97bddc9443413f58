import type { Details } from '@domkrat/core/api/envelope';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { ActionDescriptions } from '../../../common/actionDescriptions';

function describeOffer({ name, total }: Details): string[] {
  return [`${String(name)}: ${formatMoney(Number(total))}`];
}

function describeAnswer(details: Details): string[] {
  const channel = details.is_from_client_page ? 'на странице заказа' : 'ответ записал сотрудник';
  return [...describeOffer(details), `${String(details.client_name)}, ${channel}`];
}

export const recommendationActionDescriptions: ActionDescriptions = {
  'recommendation.created': ['Добавлена рекомендация', describeOffer],
  'recommendation.updated': ['Изменена рекомендация', describeOffer],
  'recommendation.removed': ['Удалена рекомендация', describeOffer],
  'recommendation.approved': ['Клиент согласовал рекомендацию', describeAnswer],
  'recommendation.declined': ['Клиент отказался от рекомендации', describeAnswer],
};
