import type { Details } from '@domkrat/core/api/envelope';
import { formatCount, formatNumber } from '@domkrat/core/common/numberFormat';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { formatKopecks, readArray, readObject } from '../../../common/detailValues';
import { formatPoints } from '../../clients/model/clientLabels';
import { getPaymentMethodLabel } from './paymentLabels';

function describeTenders({ tenders }: Details): string[] {
  return readArray(tenders)
    .map(readObject)
    .map(
      ({ method, amount }) => `${getPaymentMethodLabel(String(method))}: ${formatKopecks(amount)}`,
    );
}

function describePlan({ amount, instalment_count }: Details): string[] {
  const countText = formatCount(Number(instalment_count), ['платёж', 'платежа', 'платежей']);
  return [`${countText} на ${formatKopecks(amount)}`];
}

export const paymentActionDescriptions: ActionDescriptions = {
  'payment.received': ['Принята оплата', describeTenders],
  'payment.refunded': [
    'Оформлен возврат',
    (details) => [
      ...readArray(details.lines)
        .map(readObject)
        .map(({ name, qty }) => `${String(name)} × ${formatNumber(Number(qty))}`),
      ...describeTenders(details),
      Number(details.credit_amount) > 0 &&
        `Долг уменьшен на ${formatKopecks(details.credit_amount)}`,
      `Причина: ${String(details.reason)}`,
    ],
  ],
  'payment.corrected': [
    'Исправлен способ оплаты',
    ({ amount, previous_method, method }) => [
      `${formatKopecks(amount)}: ${getPaymentMethodLabel(String(previous_method))} → ${getPaymentMethodLabel(String(method))}`,
    ],
  ],
  'points.spent': ['Списаны баллы', ({ points }) => [formatPoints(Number(points))]],
  'points.restored': ['Баллы возвращены клиенту', ({ points }) => [formatPoints(Number(points))]],
  'instalment_plan.created': ['Оформлена рассрочка', describePlan],
  'instalment_plan.rescheduled': ['Изменён график рассрочки', describePlan],
};
