import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { Notice, QueryContent, ScrollContent, StackScreen } from '../../../ui';
import { OrderInspectionsSection } from '../../inspections/components/OrderInspectionsSection';
import { CarReadySection } from '../../messages/components/CarReadySection';
import { OrderDocumentButtons } from '../../orderDocuments/components/OrderDocumentButtons';
import { OrderLinesSection } from '../../orderLines/components/OrderLinesSection';
import { OrderMarkingSection } from '../../orders/components/marking/OrderMarkingSection';
import { useOrder } from '../../orders/hooks/useOrder';
import { formatOrderTitle } from '../../orders/model/orderLabels';
import { OrderPaymentsSection } from '../../payments/components/OrderPaymentsSection';
import { DeferredRecommendationsSection } from '../../recommendations/components/DeferredRecommendationsSection';
import { OrderRecommendationsSection } from '../../recommendations/components/OrderRecommendationsSection';
import { OrderBookingsSection } from '../../schedule/components/OrderBookingsSection';
import { StoredTyreSets } from '../../tyreSets/components/StoredTyreSets';
import { CounterSaleCard } from '../components/CounterSaleCard';
import { NextStepButtons } from '../components/NextStepButtons';
import { OrderActionMenu } from '../components/OrderActionMenu';
import { OrderDetailsSection } from '../components/OrderDetailsSection';
import { OrderSummaryCard } from '../components/OrderSummaryCard';
import { TotalControls } from '../components/TotalControls';
import { WarrantySection } from '../components/WarrantySection';
import { useOrderSubtitle } from '../hooks/useOrderSubtitle';

function OrderContent({ order }: { order: WorkOrder }): ReactNode {
  const subtitle = useOrderSubtitle(order);

  const footer = order.status !== 'cancelled' && (
    <>
      <OrderDocumentButtons order={order} />
      <NextStepButtons order={order} />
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
        <StoredTyreSets clientId={order.client_id} vehicleId={order.vehicle_id} />
        <WarrantySection order={order} />
        <CarReadySection order={order} />
        <DeferredRecommendationsSection order={order} />
        <OrderLinesSection order={order} kind="service" />
        <OrderLinesSection order={order} kind="goods" />
        <OrderMarkingSection order={order} />
        <OrderPaymentsSection order={order} totalControls={<TotalControls order={order} />} />
        <OrderInspectionsSection order={order} />
        <OrderRecommendationsSection order={order} />
        <OrderBookingsSection order={order} />
        <OrderDetailsSection order={order} />
      </ScrollContent>
    </StackScreen>
  );
}

export function OrderScreen(): ReactNode {
  const { orderId } = useRouteParams('Order');
  const { order, query } = useOrder(orderId);

  if (order?.kind === 'counter_sale') {
    return <CounterSaleCard order={order} />;
  }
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
