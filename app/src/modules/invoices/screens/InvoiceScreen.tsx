import { formatDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { formatInvoiceStatus, formatInvoiceTitle } from '@domkrat/core/invoices/invoiceLabels';
import type { Invoice } from '@domkrat/core/invoices/schemas';
import { useNavigation } from '@react-navigation/native';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission } from '../../../sync/useCache';
import {
  Badge,
  Button,
  FigureCard,
  ListCard,
  ListRow,
  QueryContent,
  Row,
  StackScreen,
  VirtualList,
} from '../../../ui';
import { ReasonSheet } from '../../fiscal/components/ReasonSheet';
import { formatOrderNumber } from '../../orders/model/orderLabels';
import { useInvoice } from '../hooks/useAccountQueries';
import { useCancelInvoiceWrite } from '../hooks/useAccountWrites';
import { useShareInvoice } from '../hooks/useShareInvoice';

function ShareButtons({ invoice }: { invoice: Invoice }): ReactNode {
  const { shareInvoice, shareWithActs, isSharing } = useShareInvoice(invoice);

  return (
    <Row>
      <Button
        label="Счёт"
        icon={FilePdfIcon}
        variant="outlined"
        isDisabled={isSharing}
        onPress={shareInvoice}
      />
      <Button fill label="Отправить с актами" isLoading={isSharing} onPress={shareWithActs} />
    </Row>
  );
}

function CancelInvoiceButton({ invoiceId }: { invoiceId: string }): ReactNode {
  const { sendWrite } = useCancelInvoiceWrite(invoiceId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label="Отменить счёт"
        variant="destructiveText"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title="Отмена счёта"
          message="Долг и оплаты не изменятся. Заказы можно будет включить в новый счёт."
          commonReasons={['Изменился заказ', 'Неверные реквизиты', 'Выставлен по ошибке']}
          submitLabel="Отменить счёт"
          saveReason={async (reason) => (await sendWrite(reason)) !== null}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function InvoiceContent({ invoice }: { invoice: Invoice }): ReactNode {
  const navigation = useNavigation();
  const canManage = useHasPermission('invoices.manage');
  const { status, cancellation_reason } = invoice;

  return (
    <VirtualList
      rows={invoice.lines.map((line) => ({ ...line, id: line.order_id }))}
      header={
        <FigureCard
          label={`От ${formatDate(invoice.date, useToday())}`}
          value={formatMoney(invoice.total)}
          caption={joinDetails([formatInvoiceStatus(invoice), cancellation_reason])}
          captionColor={status === 'paid' ? 'success' : 'secondary'}
        />
      }
      renderRow={({ order_id, order_number, description, amount, amount_due }) => (
        <ListCard>
          <ListRow
            title={`Заказ ${formatOrderNumber({ number: order_number })}`}
            subtitle={description}
            value={formatMoney(amount)}
            trailing={
              status === 'unpaid' && amount_due === 0 && <Badge label="Без долга" tone="success" />
            }
            onPress={() => navigation.navigate('Order', { orderId: order_id })}
          />
        </ListCard>
      )}
      footer={canManage && status !== 'cancelled' && <CancelInvoiceButton invoiceId={invoice.id} />}
      emptyState={null}
    />
  );
}

export function InvoiceScreen(): ReactNode {
  const query = useInvoice(useRouteParams('Invoice').invoiceId);
  const invoice = query.data;

  return (
    <StackScreen
      title={invoice ? formatInvoiceTitle(invoice) : 'Счёт'}
      subtitle={invoice?.buyer.name}
      footer={invoice && invoice.status !== 'cancelled' && <ShareButtons invoice={invoice} />}
    >
      <QueryContent query={query}>{(data) => <InvoiceContent invoice={data} />}</QueryContent>
    </StackScreen>
  );
}
