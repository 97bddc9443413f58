import type { FiscalDocumentKind, FiscalDocumentSummary } from '@domkrat/core/fiscal/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { isMoneyMethod } from '@domkrat/core/payments/methods';
import type { Payment } from '@domkrat/core/payments/schemas';
import { sumMoney } from '@domkrat/core/payments/tenders';
import { getDocumentKindLabel } from '../../fiscal/model/receiptLabels';
import { formatTender, getPaymentMethodLabel } from './paymentLabels';

const RECEIPT_TITLES: Partial<Record<FiscalDocumentKind, string>> = {
  prepayment: 'Предоплата',
  settlement: 'Выдача',
  credit_payment: 'Платёж',
  return: 'Возврат',
};

/** A receipt of an order, with the payments that it registers. */
export interface StatementEntry {
  receipt: FiscalDocumentSummary;
  title: string;
  methodsText: string;
  /** Signed; 0 when no money moved. */
  moneyAmount: number;
}

function getEntryTitle({ kind }: FiscalDocumentSummary, payments: Payment[]): string {
  if (payments[0]?.kind === 'correction') {
    return kind === 'return' ? 'Отмена оплаты' : 'Новый способ';
  }
  if (kind === 'settlement' && sumMoney(payments) > 0) {
    return 'Оплата';
  }
  return RECEIPT_TITLES[kind] ?? getDocumentKindLabel(kind);
}

/** Omits the amount of a single tender, which the entry shows anyway. */
function formatMethods(payments: Payment[]): string {
  return payments
    .map((payment) =>
      payments.length === 1 && isMoneyMethod(payment.method)
        ? getPaymentMethodLabel(payment.method)
        : formatTender(payment),
    )
    .join(', ');
}

export function listStatementEntries(order: WorkOrder): StatementEntry[] {
  return order.receipts.map((receipt) => {
    const payments = order.payments.filter((payment) => payment.fiscal_document_id === receipt.id);

    return {
      receipt,
      title: getEntryTitle(receipt, payments),
      methodsText: formatMethods(payments),
      moneyAmount: sumMoney(payments),
    };
  });
}
