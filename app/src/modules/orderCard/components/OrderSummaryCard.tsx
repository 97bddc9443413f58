import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRow } from '../../../sync/useCache';
import { CallButton, Card, Divider, PressableView, Row, Text } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import {
  formatClientPhone,
  formatMileage,
  formatPoints,
  formatVehicleWithYear,
} from '../../clients/model/clientLabels';
import { OrderStatusButton } from './OrderStatusButton';

export function OrderSummaryCard({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const client = useRow('clients', order.client_id);
  const vehicle = useRow('vehicles', order.vehicle_id);
  if (!client || !vehicle) {
    return null;
  }

  const visitText = joinDetails([
    order.mileage !== null && formatMileage(order.mileage),
    order.complaint,
  ]);

  return (
    <Card>
      <Row justify="space-between">
        <PlateBadge vehicle={vehicle} />
        <OrderStatusButton order={order} />
      </Row>
      <PressableView
        hitSlop={{ bottom: 8 }}
        onPress={() => navigation.navigate('VehicleCard', { vehicleId: vehicle.id })}
      >
        <Text variant="rowTitle">{formatVehicleWithYear(vehicle)}</Text>
        {visitText !== '' && (
          <Text variant="detail" color="secondary">
            {visitText}
          </Text>
        )}
      </PressableView>
      <Divider />
      <Row>
        <PressableView
          hitSlop={4}
          onPress={() => navigation.navigate('ClientCard', { clientId: client.id })}
          style={styles.client}
        >
          <Text>{client.name}</Text>
          <Text variant="detail" color="secondary">
            {joinDetails([
              formatClientPhone(client),
              client.loyalty_points !== 0 && formatPoints(client.loyalty_points),
            ])}
          </Text>
        </PressableView>
        {client.phone !== null && <CallButton phone={client.phone} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ client: { flex: 1 } });
