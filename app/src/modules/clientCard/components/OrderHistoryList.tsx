import { formatDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { OrderSummary } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import { orderBy, uniqBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useServerList } from '../../../api/legacy/useServerQuery';
import { useToday } from '../../../common/useNow';
import { useOrganisation, useRow, useRows } from '../../../sync/useCache';
import { Badge, Card, PagedList, Row, Text } from '../../../ui';
import { formatMileage } from '../../clients/model/clientLabels';
import { useOrderStatusLabel } from '../../orders/hooks/useOrderStatusLabel';
import { formatOrderNumber, ORDER_STATUS_TONES } from '../../orders/model/orderLabels';

function VisitCard({ order }: { order: OrderSummary }): ReactNode {
  const navigation = useNavigation();
  const vehicle = useRow('vehicles', order.vehicle_id);
  const date = formatDate(getLocalDate(order.created_at, useOrganisation().time_zone), useToday());
  const statusLabel = useOrderStatusLabel(order);
  const details = joinDetails([
    formatOrderNumber(order),
    vehicle?.plate,
    order.mileage !== null && formatMileage(order.mileage),
  ]);

  return (
    <Card gap={4} onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Row>
        <Text fill variant="rowTitle">
          {date}
        </Text>
        <Text variant="amount">{formatMoney(order.total)}</Text>
      </Row>
      <Row>
        <Text fill variant="detail" color="secondary">
          {details}
        </Text>
        <Badge label={statusLabel} tone={ORDER_STATUS_TONES[order.status]} />
      </Row>
      {order.lines.length > 0 && (
        <Text variant="detail" numberOfLines={3}>
          {order.lines.map((line) => line.name).join(', ')}
        </Text>
      )}
    </Card>
  );
}

interface Props {
  field: 'client_id' | 'vehicle_id';
  id: string;
  header: ReactNode;
}

/** Shows the cached orders of a client or a vehicle at once, and older ones from the server. */
export function OrderHistoryList({ field, id, header }: Props): ReactNode {
  const cachedOrders = useRows('work_orders');
  const list = useServerList<OrderSummary>('/orders', { [field]: id });

  const orders = useMemo(() => {
    const matchingOrders = cachedOrders.filter((order) => order[field] === id);
    const allOrders = uniqBy([...matchingOrders, ...(list.rows ?? [])], (order) => order.id);
    return orderBy(allOrders, ['created_at'], ['desc']);
  }, [cachedOrders, list.rows, field, id]);

  return (
    <PagedList
      header={header}
      list={orders.length > 0 ? { ...list, rows: orders } : list}
      renderRow={(order) => <VisitCard order={order} />}
      emptyState={
        <Card>
          <Text color="secondary">Заказов пока не было.</Text>
        </Card>
      }
    />
  );
}
