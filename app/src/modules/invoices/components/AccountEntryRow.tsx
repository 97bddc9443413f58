import type { AccountEntry } from '@domkrat/core/balances/schemas';
import type { BankTransferSummary } from '@domkrat/core/bankTransfers/schemas';
import { formatTransferTitle } from '@domkrat/core/bankTransfers/transferLabels';
import { formatDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney, formatSignedMoney } from '@domkrat/core/common/numberFormat';
import { formatInvoiceStatus, formatInvoiceTitle } from '@domkrat/core/invoices/invoiceLabels';
import type { InvoiceSummary } from '@domkrat/core/invoices/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useTable } from '../../../sync/useCache';
import type { Tone } from '../../../theme';
import { Badge, ListRow } from '../../../ui';
import { formatInvoiceReference, formatOrderCount } from '../model/accountLabels';

function getInvoiceTone({ status }: InvoiceSummary, isOverdue: boolean): Tone {
  if (status === 'unpaid') return isOverdue ? 'error' : 'warning';
  return status === 'paid' ? 'success' : 'neutral';
}

function InvoiceEntryRow({ invoice }: { invoice: InvoiceSummary }): ReactNode {
  const navigation = useNavigation();
  const orders = useTable('work_orders');
  const isOverdue = invoice.order_ids.some(
    (id) => orders.get(id)?.instalment_plan?.status === 'overdue',
  );

  return (
    <ListRow
      title={formatInvoiceTitle(invoice)}
      subtitle={joinDetails([
        formatDate(invoice.date, useToday()),
        formatOrderCount(invoice.order_ids.length),
      ])}
      value={formatMoney(invoice.total)}
      trailing={
        <Badge label={formatInvoiceStatus(invoice)} tone={getInvoiceTone(invoice, isOverdue)} />
      }
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
    />
  );
}

function TransferEntryRow({ transfer }: { transfer: BankTransferSummary }): ReactNode {
  const navigation = useNavigation();
  const { id, date, amount, invoice_number, is_reversed } = transfer;

  return (
    <ListRow
      title={formatTransferTitle(transfer)}
      subtitle={joinDetails([formatDate(date, useToday()), formatInvoiceReference(invoice_number)])}
      value={formatSignedMoney(amount)}
      valueColor={amount > 0 && !is_reversed ? 'success' : 'secondary'}
      trailing={is_reversed && <Badge label="Отменён" tone="neutral" />}
      onPress={() => navigation.navigate('BankTransfer', { transferId: id })}
    />
  );
}

export function AccountEntryRow({ entry }: { entry: AccountEntry }): ReactNode {
  return entry.type === 'invoice' ? (
    <InvoiceEntryRow invoice={entry} />
  ) : (
    <TransferEntryRow transfer={entry} />
  );
}
