import type { Details } from '@domkrat/core/api/envelope';
import { formatMonth } from '@domkrat/core/common/dateFormat';
import { formatNumber, formatSignedNumber } from '@domkrat/core/common/numberFormat';
import { UNIT_LABELS } from '@domkrat/core/common/quantity';
import { PAY_ENTRY_TYPE_LABELS } from '@domkrat/core/payroll/schemas';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { describeName, formatKopecks, getLabel } from '../../../common/detailValues';
import { formatItemCount } from '../../stock/model/stockLabels';
import { describeSettingChanges } from './describeSettingChanges';

const SUPPLIER_ENTRY_LABELS = { goods_receipt: 'Поставка', return: 'Возврат', payment: 'Оплата' };

function describeStockChange({ name, qty, unit, comment }: Details): (string | false)[] {
  const signedQty = formatSignedNumber(Number(qty));

  return [
    `${String(name)}: ${signedQty}\u00A0${getLabel(UNIT_LABELS, unit)}`,
    Boolean(comment) && `Причина: ${String(comment)}`,
  ];
}

function describePriceChange({ name, previous_price, price }: Details): string[] {
  return [String(name), `${formatKopecks(previous_price)} → ${formatKopecks(price)}`];
}

function describeCashTransfer({ number, amount, comment }: Details): (string | false)[] {
  return [
    `Смена № ${String(number)}: ${formatKopecks(amount)}`,
    Boolean(comment) && String(comment),
  ];
}

function describeCashDifference(difference: number): string {
  if (difference === 0) return 'Без расхождений';
  return `${difference < 0 ? 'Недостача' : 'Излишек'}: ${formatKopecks(Math.abs(difference))}`;
}

function describePayEntry({ name, type, period }: Details): string[] {
  const month = formatMonth(String(period)).toLowerCase();
  return [String(name), `${getLabel(PAY_ENTRY_TYPE_LABELS, type)} за ${month}`];
}

function describeSupplierEntry({ name, type, invoice_no }: Details): (string | false)[] {
  return [
    `${getLabel(SUPPLIER_ENTRY_LABELS, type)}: ${String(name)}`,
    Boolean(invoice_no) && `Документ № ${String(invoice_no)}`,
  ];
}

/** The actions of the audit log that concern neither an order nor an employee's record. */
export const shopActionDescriptions: ActionDescriptions = {
  'stock.adjusted': ['Исправлен остаток', describeStockChange],
  'stock.written_off': ['Списан товар', describeStockChange],
  'stocktake.posted': [
    'Проведена инвентаризация',
    ({ number, line_count }) => [`№ ${String(number)}: ${formatItemCount(Number(line_count))}`],
  ],
  'item.cost_corrected': ['Исправлена себестоимость', describeName],
  'item.promo_changed': ['Изменён процент за товар', describeName],
  'item.price_changed': ['Изменена цена товара', describePriceChange],
  'service.repriced': ['Изменена цена работы', describePriceChange],

  'shift.opened': [
    'Открыта смена',
    ({ number, float }) => [`Смена № ${String(number)}`, `В кассе: ${formatKopecks(float)}`],
  ],
  'shift.closed': [
    'Закрыта смена',
    ({ number, cash_difference }) => [
      `Смена № ${String(number)}`,
      describeCashDifference(Number(cash_difference)),
    ],
  ],
  'cash.deposited': ['Внесение в кассу', describeCashTransfer],
  'cash.collected': ['Инкассация', describeCashTransfer],
  'cash.deposit_reversed': ['Отмена внесения', describeCashTransfer],
  'cash.collection_reversed': ['Отмена инкассации', describeCashTransfer],

  'expense.created': ['Записан расход', describeName],
  'expense.reversed': ['Отменён расход', describeName],
  'supplier_entry.created': ['Операция с поставщиком', describeSupplierEntry],
  'supplier_entry.reversed': ['Отменена операция с поставщиком', describeSupplierEntry],
  'supplier_order.deleted': ['Удалён заказ поставщику', ({ number }) => [`№ ${String(number)}`]],

  'pay_entry.created': ['Запись по зарплате', describePayEntry],
  'pay_entry.confirmed': ['Выплата подтверждена', describePayEntry],
  'pay_entry.reversed': ['Отменена запись по зарплате', describePayEntry],

  'organisation.updated': ['Изменены настройки', describeSettingChanges],
  'import.completed': [
    'Загружены данные из файла',
    ({ created_count, updated_count }) => [
      `Добавлено записей: ${formatNumber(Number(created_count))}`,
      `Обновлено: ${formatNumber(Number(updated_count))}`,
    ],
  ],
  'doc.deleted': ['Удалено из базы знаний', ({ title }) => [String(title)]],
};
