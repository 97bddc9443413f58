import { formatMoney } from '../common/numberFormat';
import type { InvoiceSummary } from './schemas';

export function formatInvoiceTitle({ number }: Pick<InvoiceSummary, 'number'>): string {
  return `Счёт №\u00a0${number}`;
}

export function formatInvoiceStatus({ status, total, amount_due }: InvoiceSummary): string {
  if (status === 'cancelled') return 'Отменён';
  if (status === 'paid') return 'Оплачен';
  return amount_due < total ? `Осталось ${formatMoney(amount_due)}` : 'Не оплачен';
}
