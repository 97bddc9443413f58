import { formatCount, formatMoney } from '@domkrat/core/common/numberFormat';
import { calculateOverdueAmount } from '@domkrat/core/payments/instalments/schedule';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  FigureCard,
  NoMatchMessage,
  Notice,
  SearchField,
  StackScreen,
  StateMessage,
  VirtualList,
} from '../../../ui';
import { PlanCard } from '../components/instalments/PlanCard';
import { RescheduleSheet } from '../components/instalments/RescheduleSheet';
import { PaymentSheet } from '../components/PaymentSheet';
import { useOpenPlanOrders } from '../hooks/useOpenPlanOrders';
import type { OrderWithPlan } from '../model/openPlans';

const PLAN_FORMS = ['рассрочка', 'рассрочки', 'рассрочек'] as const;

function PlanTotals({ orders }: { orders: OrderWithPlan[] }): ReactNode {
  const today = useToday();
  const plans = orders.map((order) => order.instalment_plan);
  const overdueAmount = sumBy(plans, (plan) => calculateOverdueAmount(plan, today));

  return (
    <>
      <FigureCard
        label="К получению"
        value={formatMoney(sumBy(plans, (plan) => plan.total - plan.paid))}
        caption={formatCount(plans.length, PLAN_FORMS)}
      />
      {overdueAmount > 0 && (
        <Notice
          tone="error"
          icon={ClockCountdownIcon}
          title="Просрочено"
          value={formatMoney(overdueAmount)}
        />
      )}
    </>
  );
}

export function InstalmentsScreen(): ReactNode {
  const navigation = useNavigation();
  const clientId = useRouteParams('Instalments')?.clientId;
  const client = useRow('clients', clientId);
  const [query, setQuery] = useState('');
  const { orders, matchingOrders } = useOpenPlanOrders(clientId, query);
  const [paymentOrderId, setPaymentOrderId] = useState<string | null>(null);
  const [rescheduleOrderId, setRescheduleOrderId] = useState<string | null>(null);

  const rescheduleOrder = orders.find((order) => order.id === rescheduleOrderId);

  return (
    <StackScreen title="Рассрочки" subtitle={client?.name}>
      <VirtualList
        rows={matchingOrders}
        header={
          orders.length > 0 && (
            <>
              <PlanTotals orders={orders} />
              <SearchField
                placeholder="Госномер, клиент или № заказа"
                value={query}
                onChange={setQuery}
              />
            </>
          )
        }
        renderRow={(order) => (
          <PlanCard
            order={order}
            onPay={() => setPaymentOrderId(order.id)}
            onReschedule={() => setRescheduleOrderId(order.id)}
          />
        )}
        emptyState={
          orders.length > 0 ? (
            <NoMatchMessage />
          ) : (
            <StateMessage
              icon={CalendarDotsIcon}
              title="Открытых рассрочек нет"
              hint="Рассрочку оформляют при оплате заказа."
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
    </StackScreen>
  );
}
