import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { getIntakeTime } from '@domkrat/core/orders/acceptance';
import type { OrderSummary } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import { Badge, Card, Column, Row, Text } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { formatVehicleName } from '../../clients/model/clientLabels';
import { useOrderStatusLabel } from '../hooks/useOrderStatusLabel';
import {
  formatOrderNumber,
  getOrderKindLabel,
  getOrderStatusTone,
  summarizeOrder,
} from '../model/orderLabels';

/** A card that opens the order. */
export function OrderRow({ order }: { order: OrderSummary }): ReactNode {
  const navigation = useNavigation();
  const client = useRow('clients', order.client_id);
  const vehicle = useRow('vehicles', order.vehicle_id);
  const statusLabel = useOrderStatusLabel(order);
  const formatDateTime = useDateTimeFormatter();

  const kindLabel = getOrderKindLabel(order);
  const hasDebt = order.status === 'closed' && order.amount_due > 0;
  const hasFailedReceipt = order.receipts.some((receipt) => receipt.status === 'failed');

  return (
    <Card onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Row>
        {vehicle && <PlateBadge vehicle={vehicle} />}
        {kindLabel !== null && <Badge label={kindLabel} tone="neutral" />}
        <Text fill variant="amount" align="right">
          {formatMoney(order.total)}
        </Text>
      </Row>
      <Column gap={2}>
        {vehicle && (
          <Text variant="rowTitle" numberOfLines={1}>
            {formatVehicleName(vehicle)}
          </Text>
        )}
        <Text variant="detail" color="secondary" numberOfLines={2}>
          {joinDetails([client?.name, summarizeOrder(order)])}
        </Text>
      </Column>
      <Row wrap justify="space-between">
        <Text variant="detail" color="secondary">
          {joinDetails([formatOrderNumber(order), formatDateTime(getIntakeTime(order))])}
        </Text>
        <Badge label={statusLabel} tone={getOrderStatusTone(order.status)} />
      </Row>
      {(hasDebt || hasFailedReceipt) && (
        <Row wrap>
          {hasDebt && <Badge label={`Долг ${formatMoney(order.amount_due)}`} tone="warning" />}
          {hasFailedReceipt && <Badge label="Чек не пробит" tone="error" />}
        </Row>
      )}
    </Card>
  );
}
