import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../common/useNow';
import {
  useCurrentEmployee,
  useOrganisation,
  useRow,
  useRows,
  useTable,
} from '../../../sync/useCache';
import { Badge, Button, Card, ListCard, PressableView, Row, Section, Text } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { formatVehicleName } from '../../clients/model/clientLabels';
import { useOrderStatusLabel } from '../../orders/hooks/useOrderStatusLabel';
import { summarizeOrder } from '../../orders/model/orderLabels';
import { getOrderSupplyBadge } from '../../orders/model/supplyLabels';
import { getTimeBadge } from '../model/cardStatus';
import { listOwnOrders } from '../model/ownOrders';

const MAX_ROW_COUNT = 3;

function OwnOrderRow({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { time_zone } = useOrganisation();
  const vehicle = useRow('vehicles', order.vehicle_id);
  const statusLabel = useOrderStatusLabel(order);
  const badges = compact([
    getTimeBadge(order, now, time_zone),
    getOrderSupplyBadge(order, now, time_zone),
  ]);

  return (
    <PressableView
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
      style={styles.row}
    >
      <Row gap={10}>
        {vehicle && <PlateBadge vehicle={vehicle} />}
        <Text fill variant="rowTitle" numberOfLines={1}>
          {vehicle ? formatVehicleName(vehicle) : 'Без автомобиля'}
        </Text>
      </Row>
      <Row wrap gap={6}>
        <Text variant="detail" color="secondary" numberOfLines={1} style={styles.summary}>
          {joinDetails([statusLabel, summarizeOrder(order)])}
        </Text>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
    </PressableView>
  );
}

/** The signed-in mechanic's most urgent cars. */
export function OwnOrdersSection(): ReactNode {
  const navigation = useNavigation();
  const { id } = useCurrentEmployee();
  const allOrders = useRows('work_orders');
  const bookings = useTable('bookings');
  const orders = useMemo(() => listOwnOrders(allOrders, bookings, id), [allOrders, bookings, id]);
  const hiddenCount = orders.length - MAX_ROW_COUNT;

  return (
    <Section
      title="Мои машины"
      action={
        <Button
          label={hiddenCount > 0 ? `Ещё ${hiddenCount} на доске` : 'На доску'}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Tabs', { screen: 'Board' })}
        />
      }
    >
      {orders.length > 0 ? (
        <ListCard>
          {orders.slice(0, MAX_ROW_COUNT).map((order) => (
            <OwnOrderRow key={order.id} order={order} />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text color="secondary">Вам пока ничего не назначено</Text>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: 12 },
  summary: { flexGrow: 1, flexShrink: 1 },
});
