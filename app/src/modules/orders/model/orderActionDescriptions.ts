import type { Details } from '@domkrat/core/api/envelope';
import { formatCount, formatNumber } from '@domkrat/core/common/numberFormat';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { formatKopecks, readArray, readObject } from '../../../common/detailValues';
import { describeFields, formatFieldValue } from '../../../sync/describeFields';
import type { Tables } from '../../../sync/tables';
import { formatPoints } from '../../clients/model/clientLabels';
import { orderFieldFormats } from './fieldFormats';

function describeChanges({ before, after }: Details, tables: Tables): string[] {
  return Object.entries(readObject(after)).flatMap(([field, value]) =>
    describeFields({ [field]: readObject(before)[field] }, orderFieldFormats, tables).map(
      (previousText) =>
        `${previousText} → ${formatFieldValue(field, value, orderFieldFormats, tables)}`,
    ),
  );
}

function describeLineChanges(details: Details, tables: Tables): string[] {
  return [String(details.name), ...describeChanges(details, tables)];
}

function describeLine({ name, qty, unit, total }: Details, tables: Tables): string {
  const quantity = `${formatNumber(Number(qty))}\u00A0${formatFieldValue('unit', unit, orderFieldFormats, tables)}`;
  return `${String(name)}: ${quantity} на ${formatKopecks(total)}`;
}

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
  'order.discount_changed': ['Изменена скидка заказа', describeChanges],
  'order.total_rounded': [
    'Округление итога',
    ({ previous_total, total }) => [`${formatKopecks(previous_total)} → ${formatKopecks(total)}`],
  ],
  'order.warranty_claimed': ['Оформлен гарантийный ремонт'],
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
  'order.lines_updated': [
    'Изменены все позиции',
    (details, tables) => describeFields(details, orderFieldFormats, tables),
  ],
  'order_line.updated': ['Изменена позиция', describeLineChanges],
  'order_line.reassigned': ['Исправлен механик после выдачи', describeLineChanges],
  'order.pay_corrected': ['Исправлены данные для зарплаты', describeChanges],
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
      ...describeFields({ [String(field)]: winning_value }, orderFieldFormats, tables),
      `Не сохранено: ${formatFieldValue(String(field), losing_value, orderFieldFormats, tables)}`,
    ],
  ],
};
