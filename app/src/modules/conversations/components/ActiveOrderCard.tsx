import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRow } from '../../../sync/useCache';
import { SCREEN_PADDING } from '../../../theme';
import { Badge, Card, Column, Row, Text } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { useOrderStatusLabel } from '../../orders/hooks/useOrderStatusLabel';
import { formatOrderNumber, getOrderStatusTone } from '../../orders/model/orderLabels';

export function ActiveOrderCard({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const vehicle = useRow('vehicles', order.vehicle_id);
  const statusLabel = useOrderStatusLabel(order);

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Row>
        <Column fill gap={2}>
          {vehicle && (
            <Row wrap gap={6}>
              <PlateBadge vehicle={vehicle} />
              <Text variant="rowTitle">{vehicle.model || vehicle.make}</Text>
            </Row>
          )}
          <Text variant="detail" color="secondary">
            {joinDetails([`Заказ ${formatOrderNumber(order)}`, formatMoney(order.total)])}
          </Text>
        </Column>
        <Badge label={statusLabel} tone={getOrderStatusTone(order.status)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_PADDING, marginVertical: 4, paddingVertical: 10 },
});
