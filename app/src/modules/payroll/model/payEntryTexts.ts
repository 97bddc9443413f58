import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatCount, formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import {
  PAY_ENTRY_TYPE_LABELS,
  type BasePayTerms,
  type PayEntry,
} from '@domkrat/core/payroll/schemas';
import { getEnumEntry } from '../../../common/getEnumEntry';

export function getPayEntryTitle(entry: PayEntry): string {
  if (entry.accrual_kind === 'base_pay') {
    return 'Оклад';
  }
  if (entry.order_id === null) {
    return getEnumEntry(PAY_ENTRY_TYPE_LABELS, entry.type, 'Другая запись');
  }

  const subject = entry.accrual_kind === 'turnover' ? 'Приёмка заказа' : entry.comment;
  if (entry.accrual_reason === 'handover') {
    return subject;
  }
  return `${entry.accrual_reason === 'refund' ? 'Возврат' : 'Пересчёт'}: ${subject}`;
}

/** Formats as `10 из 30 рабочих дней · 60 000 ₽ в месяц`. */
function describeBasePay(terms: BasePayTerms): string {
  const scheduledDays = formatCount(terms.scheduled_day_count, [
    'рабочего дня',
    'рабочих дней',
    'рабочих дней',
  ]);

  return `${terms.worked_day_count} из ${scheduledDays} · ${formatMoney(terms.monthly_base_pay)}\u00A0в\u00A0месяц`;
}

function describeShare({ accrual_reason, share_pct, amount }: PayEntry): string | null {
  const percent = share_pct ?? 100;

  if (accrual_reason === 'fault_change') {
    return amount < 0 ? 'по вине механика не оплачивается' : 'не по вине механика';
  }
  if (accrual_reason !== 'reassignment') {
    return percent < 100 ? `доля\u00A0${formatNumber(percent)}%` : null;
  }
  if (percent === 0) {
    return 'снято при исправлении заказа';
  }
  return percent === 100
    ? 'добавлено при исправлении заказа'
    : `доля стала\u00A0${formatNumber(percent)}%`;
}

/** Explains how an accrual was calculated. For any other entry it returns the comment. */
export function describePayEntryBasis(entry: PayEntry): string {
  const { order_number, rate_pct, line_amount, base_pay_terms } = entry;
  if (base_pay_terms) {
    return describeBasePay(base_pay_terms);
  }
  if (order_number === null || rate_pct === null || line_amount === null) {
    return entry.comment;
  }

  return joinDetails([
    `Заказ №\u00A0${order_number}`,
    `${formatNumber(rate_pct)}%\u00A0от\u00A0${formatMoney(Math.abs(line_amount))}`,
    entry.accrual_kind === 'promo' && 'товар по акции',
    entry.is_warranty && 'гарантийный ремонт',
    describeShare(entry),
  ]);
}
