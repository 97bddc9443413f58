import { formatMoney } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useTable } from '../../../sync/useCache';
import { FigureCard, NoMatchMessage, SearchField, StateMessage, VirtualList } from '../../../ui';
import { PlanCard } from '../../payments/components/instalments/PlanCard';
import { RescheduleSheet } from '../../payments/components/instalments/RescheduleSheet';
import { PaymentSheet } from '../../payments/components/PaymentSheet';
import { useOpenPlanOrders } from '../../payments/hooks/useOpenPlanOrders';
import type { OrderWithPlan } from '../../payments/model/openPlans';
import { groupByDebtor, sumPlanDebts, type Debtor } from '../model/debtors';
import { DebtorCard } from './DebtorCard';

function DebtTotals({ orders }: { orders: OrderWithPlan[] }): ReactNode {
  const { amount, overdueAmount } = sumPlanDebts(orders, useToday());

  return (
    <FigureCard
      label="К получению"
      value={formatMoney(amount)}
      caption={overdueAmount > 0 ? `Просрочено ${formatMoney(overdueAmount)}` : 'Просроченных нет'}
      captionColor={overdueAmount > 0 ? 'error' : 'secondary'}
    />
  );
}

/** Lists each open plan of `clientId` or, without it, each client who has one. */
export function DebtList({ clientId }: { clientId?: string }): ReactNode {
  const navigation = useNavigation();
  const clients = useTable('clients');
  const [query, setQuery] = useState('');
  const { orders, matchingOrders } = useOpenPlanOrders(clientId, query);
  const [paymentOrderId, setPaymentOrderId] = useState<string | null>(null);
  const [rescheduleOrderId, setRescheduleOrderId] = useState<string | null>(null);

  const rescheduleOrder = orders.find((order) => order.id === rescheduleOrderId);
  const rows = groupByDebtor(matchingOrders).flatMap((debtor): (Debtor | OrderWithPlan)[] => {
    const isSinglePlan = debtor.orders.length === 1 && clients.get(debtor.id)?.kind !== 'company';
    return clientId || isSinglePlan ? debtor.orders : [debtor];
  });

  return (
    <>
      <VirtualList
        rows={rows}
        header={
          orders.length > 0 && (
            <>
              <DebtTotals orders={orders} />
              <SearchField
                placeholder="Госномер, клиент или № заказа"
                value={query}
                onChange={setQuery}
              />
            </>
          )
        }
        renderRow={(row) =>
          'orders' in row ? (
            <DebtorCard debtor={row} />
          ) : (
            <PlanCard
              order={row}
              onPay={() => setPaymentOrderId(row.id)}
              onReschedule={() => setRescheduleOrderId(row.id)}
            />
          )
        }
        emptyState={
          orders.length > 0 ? (
            <NoMatchMessage />
          ) : (
            <StateMessage
              icon={CalendarDotsIcon}
              title="Долгов нет"
              hint="Здесь появятся заказы, выданные в долг или в рассрочку."
              action={{
                label: 'Выбрать заказ',
                onPress: () => navigation.navigate('Tabs', { screen: 'Orders' }, { pop: true }),
              }}
            />
          )
        }
      />

      {paymentOrderId !== null && (
        <PaymentSheet orderId={paymentOrderId} onClose={() => setPaymentOrderId(null)} />
      )}
      {rescheduleOrder && (
        <RescheduleSheet order={rescheduleOrder} onClose={() => setRescheduleOrderId(null)} />
      )}
    </>
  );
}
