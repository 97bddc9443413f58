import type { Details } from '@domkrat/core/api/envelope';
import { formatNumber } from '@domkrat/core/common/numberFormat';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { formatPaymentTerm } from './clientLabels';

function describeMerge({ name, source_name }: Details): string[] {
  return [`Осталась карточка: ${String(name)}`, `Удалён дубль: ${String(source_name)}`];
}

export const clientActionDescriptions: ActionDescriptions = {
  'client.merged': ['Объединены клиенты', describeMerge],
  'vehicle.merged': ['Объединены автомобили', describeMerge],
  'client.contacts_viewed': [
    'Открыты контакты клиента',
    ({ name, purpose }) => [String(name), purpose === 'call' ? 'Для звонка' : 'Для документа'],
  ],
  'client.terms_changed': [
    'Изменены условия клиента',
    ({ name, service_discount_pct, goods_discount_pct, payment_term_days }) => [
      String(name),
      `Скидка на работы: ${formatNumber(Number(service_discount_pct))}%`,
      `Скидка на запчасти: ${formatNumber(Number(goods_discount_pct))}%`,
      typeof payment_term_days === 'number' ? formatPaymentTerm(payment_term_days) : 'Без отсрочки',
    ],
  ],
};
