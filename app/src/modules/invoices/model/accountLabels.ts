import { formatCount } from '@domkrat/core/common/numberFormat';

export function formatOrderCount(orderCount: number): string {
  return formatCount(orderCount, ['заказ', 'заказа', 'заказов']);
}

export function formatInvoiceReference(invoiceNumber: number | null): string | null {
  return invoiceNumber === null ? null : `по счёту №\u00a0${invoiceNumber}`;
}

/** A positive `balance` is the client's debt. */
export function getBalanceLabel(balance: number): string {
  if (balance === 0) return 'Задолженности нет';
  return balance > 0 ? 'Клиент должен' : 'Переплата клиента';
}
