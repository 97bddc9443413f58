import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import { Badge, Card, Divider, PressableView, Row, Text } from '../../../ui';
import { OrderCallButton } from '../../clients/components/OrderCallButton';
import { PlateBadge } from '../../clients/components/PlateBadge';
import {
  formatClientPhone,
  formatMileage,
  formatPoints,
  formatVehicleWithYear,
} from '../../clients/model/clientLabels';
import { ConversationButton } from '../../conversations/components/ConversationButton';
import { useClientDebt } from '../../orders/hooks/useClientDebt';
import { formatDiscounts, getOrderKindLabel } from '../../orders/model/orderLabels';
import { OrderStatusButton } from './OrderStatusButton';

function VehicleLink({
  vehicle,
  mileage,
}: {
  vehicle: Vehicle;
  mileage: number | null;
}): ReactNode {
  const navigation = useNavigation();
  const details = joinDetails([mileage !== null && formatMileage(mileage), vehicle.vin]);

  return (
    <PressableView
      hitSlop={{ bottom: 8 }}
      onPress={() => navigation.navigate('VehicleCard', { vehicleId: vehicle.id })}
    >
      <Text variant="rowTitle">{formatVehicleWithYear(vehicle)}</Text>
      {details !== '' && (
        <Text variant="detail" color="secondary" selectable>
          {details}
        </Text>
      )}
    </PressableView>
  );
}

function ClientLink({ client, order }: { client: Client; order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const { amount, overdueAmount } = useClientDebt(client.id);

  return (
    <Row>
      <PressableView
        hitSlop={4}
        onPress={() => navigation.navigate('ClientCard', { clientId: client.id })}
        style={styles.client}
      >
        <Row wrap gap={6}>
          <Text variant="rowTitle">{client.name}</Text>
          {amount > 0 && (
            <Badge
              label={`Долг ${formatMoney(amount)}`}
              tone={overdueAmount > 0 ? 'error' : 'warning'}
            />
          )}
        </Row>
        <Text variant="detail" color="secondary">
          {joinDetails([
            formatClientPhone(client),
            formatDiscounts(client),
            client.loyalty_points !== 0 && formatPoints(client.loyalty_points),
          ])}
        </Text>
      </PressableView>
      <ConversationButton client={client} orderId={order.id} />
      <OrderCallButton order={order} />
    </Row>
  );
}

export function OrderSummaryCard({ order }: { order: WorkOrder }): ReactNode {
  const client = useRow('clients', order.client_id);
  const vehicle = useRow('vehicles', order.vehicle_id);
  const now = useNow();
  const isLate =
    order.status === 'open' && order.promised_at !== null && Date.parse(order.promised_at) < now;

  return (
    <Card>
      <Row wrap justify="space-between">
        {vehicle ? (
          <PlateBadge vehicle={vehicle} />
        ) : (
          <Text variant="rowTitle">{getOrderKindLabel(order)}</Text>
        )}
        <OrderStatusButton order={order} />
      </Row>
      {vehicle && <VehicleLink vehicle={vehicle} mileage={order.mileage} />}
      {order.complaint !== '' && <Text>{order.complaint}</Text>}
      {isLate && (
        <Row>
          <Badge label="Срок готовности прошёл" tone="error" />
        </Row>
      )}
      {client && (
        <>
          <Divider />
          <ClientLink client={client} order={order} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ client: { flex: 1, gap: 2 } });
