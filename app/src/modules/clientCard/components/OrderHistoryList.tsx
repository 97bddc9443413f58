import { formatDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { OrderSummary } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useOrganisation, useRow } from '../../../sync/useCache';
import { Badge, Card, PagedList, Row, Text } from '../../../ui';
import { formatMileage, formatVehicleLabel } from '../../clients/model/clientLabels';
import { useOrderStatusLabel } from '../../orders/hooks/useOrderStatusLabel';
import { formatOrderNumber, getOrderStatusTone } from '../../orders/model/orderLabels';
import { useVisitHistory } from '../hooks/useVisitHistory';

function VisitCard({ order }: { order: OrderSummary }): ReactNode {
  const navigation = useNavigation();
  const vehicle = useRow('vehicles', order.vehicle_id);
  const date = formatDate(getLocalDate(order.created_at, useOrganisation().time_zone), useToday());
  const statusLabel = useOrderStatusLabel(order);
  const details = joinDetails([
    formatOrderNumber(order),
    formatVehicleLabel(vehicle),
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
        <Badge label={statusLabel} tone={getOrderStatusTone(order.status)} />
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

export function OrderHistoryList({ field, id, header }: Props): ReactNode {
  const history = useVisitHistory(field, id);

  return (
    <PagedList
      header={header}
      list={history}
      renderRow={(order) => <VisitCard order={order} />}
      emptyState={
        <Card>
          <Text color="secondary">Заказов пока не было.</Text>
        </Card>
      }
    />
  );
}
