import { formatRelativeDate, formatTime } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import type { OrderStatus, WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { useServerQuery } from '../../../api/legacy/useServerQuery';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useOrganisation, useRow } from '../../../sync/useCache';
import { Notice, QueryContent, ScrollContent, StackScreen } from '../../../ui';
import { CarReadySection } from '../../messages/components/CarReadySection';
import { OrderDocumentButtons } from '../../orderDocuments/components/OrderDocumentButtons';
import { OrderLinesSection } from '../../orderLines/components/OrderLinesSection';
import { formatOrderTitle } from '../../orders/model/orderLabels';
import { OrderPaymentButton } from '../../payments/components/OrderPaymentButton';
import { OrderPaymentsSection } from '../../payments/components/OrderPaymentsSection';
import { DeferredRecommendationsSection } from '../../recommendations/components/DeferredRecommendationsSection';
import { OrderRecommendationsSection } from '../../recommendations/components/OrderRecommendationsSection';
import { OrderBookingsSection } from '../../schedule/components/OrderBookingsSection';
import { OpenDraftButton } from '../components/OpenDraftButton';
import { OrderActionMenu } from '../components/OrderActionMenu';
import { OrderDetailsSection } from '../components/OrderDetailsSection';
import { OrderSummaryCard } from '../components/OrderSummaryCard';

const LAST_EVENT_LABELS: Record<OrderStatus, string> = {
  draft: 'Составлен',
  open: 'Принят',
  ready: 'Принят',
  closed: 'Выдан',
  cancelled: 'Отменён',
};

/** Returns `Принят сегодня в 11:20`. */
function useOrderSubtitle(order: WorkOrder): string {
  const { time_zone } = useOrganisation();
  const instant = order.closed_at ?? order.created_at;
  const date = formatRelativeDate(getLocalDate(instant, time_zone), useToday());

  return `${LAST_EVENT_LABELS[order.status]} ${date} в ${formatTime(instant, time_zone)}`;
}

function OrderContent({ order }: { order: WorkOrder }): ReactNode {
  const subtitle = useOrderSubtitle(order);

  const footer = order.status !== 'cancelled' && (
    <>
      <OrderDocumentButtons order={order} />
      {order.status === 'draft' ? (
        <OpenDraftButton order={order} />
      ) : (
        <OrderPaymentButton order={order} />
      )}
    </>
  );

  return (
    <StackScreen
      title={formatOrderTitle(order)}
      subtitle={subtitle}
      actions={<OrderActionMenu order={order} />}
      footer={footer}
    >
      <ScrollContent>
        {order.cancellation_reason !== null && (
          <Notice tone="error" title="Заказ отменён" message={order.cancellation_reason} />
        )}
        <OrderSummaryCard order={order} />
        <CarReadySection order={order} />
        <DeferredRecommendationsSection order={order} />
        <OrderLinesSection order={order} kind="service" />
        <OrderLinesSection order={order} kind="goods" />
        <OrderPaymentsSection order={order} />
        <OrderRecommendationsSection order={order} />
        <OrderBookingsSection order={order} />
        <OrderDetailsSection order={order} />
      </ScrollContent>
    </StackScreen>
  );
}

/** An order outside the cached set is read from the server. */
export function OrderScreen(): ReactNode {
  const { orderId } = useRouteParams('Order');
  const cachedOrder = useRow('work_orders', orderId);
  const query = useServerQuery<WorkOrder>(`/orders/${orderId}`, {}, { enabled: !cachedOrder });
  const order = cachedOrder ?? query.data;

  if (order) {
    return <OrderContent key={order.id} order={order} />;
  }

  return (
    <StackScreen title="Заказ-наряд">
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
