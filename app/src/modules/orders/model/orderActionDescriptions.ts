import type { Details } from '@domkrat/core/api/envelope';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatCount, formatNumber } from '@domkrat/core/common/numberFormat';
import { PAYMENT_METHOD_LABELS } from '@domkrat/core/payments/schemas';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { formatKopecks, readObject } from '../../../common/detailValues';
import { describeFields, formatFieldValue } from '../../../sync/describeFields';
import type { Tables } from '../../../sync/tables';
import { formatPoints } from '../../clients/model/clientLabels';

const METHOD_LABELS: Partial<Record<string, string>> = PAYMENT_METHOD_LABELS;

function readArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function describeChanges({ before, after }: Details, tables: Tables): string[] {
  return Object.entries(readObject(after)).flatMap(([field, value]) =>
    describeFields({ [field]: readObject(before)[field] }, tables).map(
      (previousText) => `${previousText} → ${formatFieldValue(field, value, tables)}`,
    ),
  );
}

function describeLine({ name, qty, unit, total }: Details, tables: Tables): string {
  const quantity = `${formatNumber(Number(qty))}\u00A0${formatFieldValue('unit', unit, tables)}`;
  return `${String(name)}: ${quantity} на ${formatKopecks(total)}`;
}

function describeTenders({ tenders }: Details): string[] {
  return readArray(tenders)
    .map(readObject)
    .map(({ method, amount }) => `${METHOD_LABELS[String(method)]}: ${formatKopecks(amount)}`);
}

function describePlan({ amount, instalment_count }: Details): string[] {
  const countText = formatCount(Number(instalment_count), ['платёж', 'платежа', 'платежей']);
  return [`${countText} на ${formatKopecks(amount)}`];
}

function describeReceipt({ amount, document_number }: Details): string[] {
  return [`Документ № ${String(document_number)} на ${formatKopecks(amount)}`];
}

function describeBooking({ start, mechanic_name }: Details, tables: Tables): string[] {
  const startText = formatFieldValue('start', start, tables);
  return [joinDetails([startText, typeof mechanic_name === 'string' && mechanic_name])];
}

/** Covers every action that the server records with an `order_id`. */
export const orderActionDescriptions: ActionDescriptions = {
  'order.created': [
    'Заказ создан',
    ({ status, line_names, total }) => [
      status === 'draft' && 'Предварительный расчёт',
      ...readArray(line_names).map(String),
      total !== 0 && `Итого: ${formatKopecks(total)}`,
    ],
  ],
  'order.opened': ['Расчёт принят в работу'],
  'order.moved': ['Изменён этап', ({ column_title }) => [String(column_title)]],
  'order.updated': ['Изменены данные заказа', describeChanges],
  'order.lines_added': [
    'Добавлено в заказ',
    ({ lines }, tables) => readArray(lines).map((line) => describeLine(readObject(line), tables)),
  ],
  'order.lines_discounted': [
    'Дана скидка',
    ({ lines }) =>
      readArray(lines)
        .map(readObject)
        .map(({ name, discount_pct }) => `${String(name)}: ${formatNumber(Number(discount_pct))}%`),
  ],
  'order.lines_updated': ['Изменены все позиции', describeFields],
  'order_line.updated': [
    'Изменена позиция',
    (details, tables) => [String(details.name), ...describeChanges(details, tables)],
  ],
  'order_line.deleted': ['Удалена позиция', (details, tables) => [describeLine(details, tables)]],
  'order.photos_added': [
    'Добавлены фото',
    ({ photo_count }) => [formatCount(Number(photo_count), ['снимок', 'снимка', 'снимков'])],
  ],
  'order.photo_removed': ['Удалено фото'],
  'order.cancelled': ['Заказ отменён', ({ reason }) => [`Причина: ${String(reason)}`]],
  'order.handed_over': [
    'Автомобиль выдан',
    ({ credit_amount, points_earned }) => [
      Number(credit_amount) > 0 && `В рассрочку: ${formatKopecks(credit_amount)}`,
      Number(points_earned) > 0 && `Начислено: ${formatPoints(Number(points_earned))}`,
    ],
  ],
  'edit.conflicted': [
    'Правки с двух устройств',
    ({ line_name, field, winning_value, losing_value }, tables) => [
      typeof line_name === 'string' && line_name,
      ...describeFields({ [String(field)]: winning_value }, tables),
      `Не сохранено: ${formatFieldValue(String(field), losing_value, tables)}`,
    ],
  ],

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
      `${formatKopecks(amount)}: ${METHOD_LABELS[String(previous_method)]} → ${METHOD_LABELS[String(method)]}`,
    ],
  ],
  'points.spent': ['Списаны баллы', ({ points }) => [formatPoints(Number(points))]],
  'points.restored': ['Баллы возвращены клиенту', ({ points }) => [formatPoints(Number(points))]],
  'instalment_plan.created': ['Оформлена рассрочка', describePlan],
  'instalment_plan.rescheduled': ['Изменён график рассрочки', describePlan],
  'receipt.resolved': ['Учтён чек с другой кассы', describeReceipt],
  'receipt.duplicate_reversed': ['Отменён повторный чек', describeReceipt],

  'booking.created': ['Создана запись', describeBooking],
  'booking.moved': ['Запись перенесена', describeBooking],
  'booking.arrived': ['Клиент приехал по записи', describeBooking],
  'booking.missed': ['Клиент не приехал', describeBooking],
  'booking.cancelled': ['Запись отменена', describeBooking],
  'booking.restored': ['Запись восстановлена', describeBooking],
};
