import {
  calculateRepaidAmount,
  getReversalPermission,
} from '@domkrat/core/bankTransfers/reversalRules';
import type { BankTransfer } from '@domkrat/core/bankTransfers/schemas';
import { formatTransferTitle } from '@domkrat/core/bankTransfers/transferLabels';
import { formatDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney, formatSignedMoney } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getCodeMessage } from '../../../api/getErrorMessage';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useRow } from '../../../sync/useCache';
import {
  FigureCard,
  ListCard,
  ListRow,
  Notice,
  QueryContent,
  ScrollContent,
  Section,
  StackScreen,
} from '../../../ui';
import { ReversalButton } from '../../../ui/ReversalButton';
import { formatOrderNumber } from '../../orders/model/orderLabels';
import { useBankTransfer } from '../hooks/useAccountQueries';
import { useTransferReversalWrite } from '../hooks/useAccountWrites';
import { formatInvoiceReference } from '../model/accountLabels';

function TransferReversal({ transfer }: { transfer: BankTransfer }): ReactNode {
  const moneyWrite = useTransferReversalWrite(transfer);
  const canReverse = useHasPermission(getReversalPermission(transfer.kind));
  const isReversible =
    canReverse && !transfer.is_reversed && transfer.reversed_transfer_id === null;

  if (isReversible && calculateRepaidAmount(transfer) > 0) {
    return <Notice tone="neutral" message={getCodeMessage({ code: 'transfer_partly_repaid' })} />;
  }
  return (
    <ReversalButton
      label="Отменить запись"
      confirmationMessage={
        transfer.kind === 'repayment'
          ? 'Сумма вернётся в аванс клиента. Отмена пройдёт сегодняшним днём.'
          : 'Заказы, оплаченные этими деньгами, снова станут долгом. Отмена пройдёт сегодняшним днём.'
      }
      moneyWrite={moneyWrite}
      isReversible={isReversible}
    />
  );
}

function TransferContent({ transfer }: { transfer: BankTransfer }): ReactNode {
  const navigation = useNavigation();
  const { allocations, unallocated_amount, purpose } = transfer;

  return (
    <ScrollContent>
      <FigureCard
        label={joinDetails([
          formatDate(transfer.date, useToday()),
          formatInvoiceReference(transfer.invoice_number),
        ])}
        value={formatSignedMoney(transfer.amount)}
        caption={purpose}
      />
      {transfer.is_reversed && (
        <Notice tone="warning" message="Запись отменена и на расчёты больше не влияет." />
      )}

      {(allocations.length > 0 || unallocated_amount > 0) && (
        <Section title="Куда зачтено">
          <ListCard>
            {allocations.map(({ order_id, order_number, amount }) => (
              <ListRow
                key={order_id}
                title={`Заказ ${formatOrderNumber({ number: order_number })}`}
                value={formatMoney(amount)}
                onPress={() => navigation.navigate('Order', { orderId: order_id })}
              />
            ))}
            {unallocated_amount > 0 && (
              <ListRow title="Аванс" value={formatMoney(unallocated_amount)} />
            )}
          </ListCard>
        </Section>
      )}
      <TransferReversal transfer={transfer} />
    </ScrollContent>
  );
}

export function BankTransferScreen(): ReactNode {
  const query = useBankTransfer(useRouteParams('BankTransfer').transferId);
  const client = useRow('clients', query.data?.client_id);

  return (
    <StackScreen
      title={query.data ? formatTransferTitle(query.data) : 'Перевод'}
      subtitle={client?.name}
    >
      <QueryContent query={query}>
        {(transfer) => <TransferContent transfer={transfer} />}
      </QueryContent>
    </StackScreen>
  );
}
