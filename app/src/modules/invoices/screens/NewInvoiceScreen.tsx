import type { ClientBalance } from '@domkrat/core/balances/schemas';
import type { Client } from '@domkrat/core/clients/schemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { hasBankDetails } from '@domkrat/core/invoices/paymentDetails';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { StackActions, useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { useState, type ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useOrganisation, useRow } from '../../../sync/useCache';
import {
  Button,
  FigureCard,
  MissingRecordScreen,
  QueryContent,
  Row,
  StackScreen,
  StateMessage,
  Text,
  VirtualList,
} from '../../../ui';
import { BillableOrderRow } from '../components/BillableOrderRow';
import { useClientBalance, useUninvoicedOrders } from '../hooks/useAccountQueries';
import { useCreateInvoiceWrite } from '../hooks/useAccountWrites';
import { formatOrderCount } from '../model/accountLabels';

const TITLE = 'Новый счёт';

function MissingBankDetailsMessage(): ReactNode {
  const navigation = useNavigation();
  const canEdit = useHasPermission('settings.manage');

  return (
    <StateMessage
      icon={BankIcon}
      title="Нужны банковские реквизиты"
      hint="Без них клиент не сможет оплатить счёт. Директор вносит их в настройках один раз."
      action={
        canEdit && { label: 'Внести реквизиты', onPress: () => navigation.navigate('BankDetails') }
      }
    />
  );
}

function OrderSelection({
  client,
  balance,
}: {
  client: Client;
  balance: ClientBalance;
}): ReactNode {
  const navigation = useNavigation();
  const orders = useUninvoicedOrders(client.id, balance);
  const { sendWrite, isSending } = useCreateInvoiceWrite();
  const [selectionById, setSelectionById] = useState<Partial<Record<string, boolean>>>({});

  function isSelected(order: WorkOrder): boolean {
    return selectionById[order.id] ?? (order.status === 'closed' || orders.length === 1);
  }
  const selectedOrders = orders.filter(isSelected);
  const isEmpty = selectedOrders.length === 0;

  async function issueInvoice(): Promise<void> {
    const response = await sendWrite({
      client_id: client.id,
      order_ids: selectedOrders.map(({ id }) => id),
    });
    if (response) {
      navigation.dispatch(StackActions.replace('Invoice', { invoiceId: response.data.id }));
    }
  }

  return (
    <StackScreen
      title={TITLE}
      subtitle={client.name}
      footer={
        orders.length > 0 && (
          <Button
            label="Выставить"
            size="large"
            isLoading={isSending}
            isDisabled={isEmpty}
            onPress={issueInvoice}
          />
        )
      }
    >
      <VirtualList
        rows={orders}
        header={
          orders.length > 0 && (
            <>
              <FigureCard
                label="Сумма счёта"
                value={formatMoney(sumBy(selectedOrders, (order) => order.amount_due))}
              />
              <Row>
                <Text fill color="secondary">
                  Выбрано: {formatOrderCount(selectedOrders.length)}
                </Text>
                <Button
                  label={isEmpty ? 'Выбрать все' : 'Снять выбор'}
                  variant="text"
                  size="small"
                  onPress={() =>
                    setSelectionById(Object.fromEntries(orders.map(({ id }) => [id, isEmpty])))
                  }
                />
              </Row>
            </>
          )
        }
        renderRow={(order) => (
          <BillableOrderRow
            order={order}
            isSelected={isSelected(order)}
            onToggle={() => setSelectionById({ ...selectionById, [order.id]: !isSelected(order) })}
          />
        )}
        emptyState={
          <StateMessage
            icon={FileTextIcon}
            title="Нет заказов без счёта"
            hint="Все заказы клиента оплачены или уже входят в счета."
          />
        }
      />
    </StackScreen>
  );
}

export function NewInvoiceScreen(): ReactNode {
  const { clientId } = useRouteParams('NewInvoice');
  const client = useRow('clients', clientId);
  const balanceQuery = useClientBalance(clientId);
  const canBePaid = hasBankDetails(useOrganisation());

  if (!client) {
    return <MissingRecordScreen title={TITLE} />;
  }
  if (canBePaid && balanceQuery.data) {
    return <OrderSelection client={client} balance={balanceQuery.data} />;
  }
  return (
    <StackScreen title={TITLE} subtitle={client.name}>
      {canBePaid ? (
        <QueryContent query={balanceQuery}>{() => null}</QueryContent>
      ) : (
        <MissingBankDetailsMessage />
      )}
    </StackScreen>
  );
}
