import { formatTransferTitle } from '@domkrat/core/bankTransfers/transferLabels';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { PAYMENT_KIND_LABELS } from '@domkrat/core/finance/labels';
import type { CashFlowEntry } from '@domkrat/core/finance/reportSchemas';
import { PAYMENT_METHOD_LABELS } from '@domkrat/core/payments/schemas';
import { formatPayEntryPurpose } from '@domkrat/core/payroll/payEntries';
import type { PaymentSource } from '@domkrat/core/shifts/schemas';
import { getPaymentSourceLabel } from '../../../common/enumLabels';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { formatOrderNumber } from '../../orders/model/orderLabels';

/** An outflow has a positive amount only in its reversal. */
function describeOutflow(entry: { amount: number; payment_source: PaymentSource | null }): string {
  return joinDetails([
    entry.amount > 0 && 'Отмена',
    entry.payment_source && getPaymentSourceLabel(entry.payment_source),
  ]);
}

export function describeCashFlowEntry(entry: CashFlowEntry): { title: string; details: string } {
  switch (entry.source) {
    case 'order':
      return {
        title: `Заказ ${formatOrderNumber({ number: entry.order_number })}`,
        details: joinDetails([
          entry.kind !== 'payment' && getEnumEntry(PAYMENT_KIND_LABELS, entry.kind, null),
          getEnumEntry(PAYMENT_METHOD_LABELS, entry.method, null),
          entry.client_name,
        ]),
      };
    case 'bank_transfer':
      return { title: formatTransferTitle(entry), details: entry.client_name };
    case 'expense':
      return { title: entry.category, details: describeOutflow(entry) };
    case 'supplier':
      return { title: entry.supplier_name, details: describeOutflow(entry) };
    case 'payout':
      return {
        title: entry.recipient?.name ?? 'Выплата сотруднику',
        details: joinDetails([describeOutflow(entry), formatPayEntryPurpose(entry)]),
      };
    case 'shift':
      return {
        title: entry.amount > 0 ? 'Излишек в кассе' : 'Недостача в кассе',
        details: `Смена № ${entry.shift_number}`,
      };
    default:
      // A newer server can send another source.
      return { title: 'Другая операция', details: '' };
  }
}
