import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import {
  PAYMENT_METHOD_LABELS,
  TENDER_METHODS,
  type LoyaltyEntryKind,
  type PaymentMethod,
} from '@domkrat/core/payments/schemas';
import type { MethodAmount } from '@domkrat/core/payments/tenders';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { formatOrderNumber } from '../../orders/model/orderLabels';

export const TENDER_METHOD_OPTIONS = TENDER_METHODS.map((value) => ({
  value,
  label: getPaymentMethodLabel(value),
}));

/** `deferral` is a plan with one instalment. */
export type PaymentChoice = PaymentMethod | 'deferral';

export const PAYMENT_CHOICE_LABELS: Record<PaymentChoice, string> = {
  ...PAYMENT_METHOD_LABELS,
  deferral: 'В долг',
};

export const LOYALTY_ENTRY_LABELS: Record<LoyaltyEntryKind, string> = {
  earned: 'Начислены за заказ',
  spent: 'Списаны в оплату',
  restored: 'Возвращены клиенту',
  revoked: 'Сняты после возврата',
  opening: 'Начальный остаток',
  adjusted: 'Изменены вручную',
};

export function getPaymentMethodLabel(method: string): string {
  return getEnumEntry(PAYMENT_METHOD_LABELS, method, 'Другой способ');
}

/** Formats as `Карта 2 000 ₽`, without the sign. */
export function formatTender({ method, amount }: MethodAmount): string {
  return `${getPaymentMethodLabel(method)} ${formatMoney(Math.abs(amount))}`;
}

export function getPaymentSheetTitle(order: WorkOrder): string {
  const action = order.amount_due > 0 ? 'Оплата заказа' : 'Выдача заказа';
  return order.number === null ? action : `${action} ${formatOrderNumber(order)}`;
}
