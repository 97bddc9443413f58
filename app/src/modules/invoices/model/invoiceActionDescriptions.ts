import type { Details } from '@domkrat/core/api/envelope';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatSignedNumber } from '@domkrat/core/common/numberFormat';
import { compact } from 'es-toolkit';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { describeName, formatKopecks } from '../../../common/detailValues';

function readText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

function describeEntry({ name, number, amount, reason }: Details): string[] {
  return compact([
    readText(name),
    joinDetails([readText(number) && `№ ${readText(number)}`, formatKopecks(amount)]),
    readText(reason) && `Причина: ${readText(reason)}`,
  ]);
}

export const invoiceActionDescriptions: ActionDescriptions = {
  'invoice.created': ['Выставлен счёт', describeEntry],
  'invoice.cancelled': ['Отменён счёт', describeEntry],
  'bank_transfer.recorded': ['Внесён перевод', describeEntry],
  'bank_transfer.reversed': ['Отменён перевод', describeEntry],
  'bank_transfer.allocated': ['Зачтён перевод', describeEntry],
  'bank_transfer.released': ['Перевод снят с заказа', describeEntry],
  'advance.repaid': ['Возвращён аванс', describeEntry],
  'debt.written_off': ['Списан долг', describeEntry],
  'debt.restored': ['Отменено списание долга', describeEntry],
  'opening_debt.cancelled': ['Отменён начальный долг', describeEntry],
  'past_orders.removed': [
    'Убраны прошлые заказы',
    ({ order_count, reason }) => [
      `Заказов: ${readText(order_count)}`,
      `Причина: ${readText(reason)}`,
    ],
  ],
  'opening_balance.created': [
    'Внесён начальный остаток',
    ({ name, kind, amount }) => [
      readText(name),
      `${kind === 'debt' ? 'Долг' : 'Аванс'} ${formatKopecks(amount)}`,
    ],
  ],
  'points.adjusted': [
    'Изменены баллы',
    ({ name, points, reason }) => [
      `${readText(name)}: ${formatSignedNumber(Number(points))}`,
      `Причина: ${readText(reason)}`,
    ],
  ],
  'dispatcher_link.issued': ['Открыта страница диспетчера', describeName],
  'dispatcher_link.revoked': ['Закрыта страница диспетчера', describeName],
};
