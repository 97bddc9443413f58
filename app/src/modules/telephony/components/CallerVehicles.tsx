import type { Vehicle } from '@domkrat/core/clients/schemas';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatCount, formatMoney } from '@domkrat/core/common/numberFormat';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { StackActions, useNavigation } from '@react-navigation/native';
import { orderBy, sortBy } from 'es-toolkit';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useRow, useRows } from '../../../sync/useCache';
import { Badge, Column, Icon, PressableView, Row, Text } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { formatVehicleName } from '../../clients/model/clientLabels';
import { useOrderStatusLabel } from '../../orders/hooks/useOrderStatusLabel';
import { formatOrderNumber, getOrderStatusTone } from '../../orders/model/orderLabels';

const MAX_ROW_COUNT = 3;

interface Props {
  clientId: string;
  onNavigate: () => void;
}

function VehicleLine({ vehicle }: { vehicle: Vehicle }): ReactNode {
  return (
    <Row gap={10}>
      <PlateBadge vehicle={vehicle} />
      <Text fill numberOfLines={1}>
        {formatVehicleName(vehicle)}
      </Text>
    </Row>
  );
}

function ActiveOrderLine({
  order,
  onNavigate,
}: {
  order: WorkOrder;
  onNavigate: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const vehicle = useRow('vehicles', order.vehicle_id);
  const statusLabel = useOrderStatusLabel(order);

  function openOrder(): void {
    onNavigate();
    navigation.dispatch(StackActions.push('Order', { orderId: order.id }));
  }

  return (
    <PressableView onPress={openOrder}>
      <Row>
        <Column fill gap={6}>
          {vehicle && <VehicleLine vehicle={vehicle} />}
          <Row wrap>
            <Badge label={statusLabel} tone={getOrderStatusTone(order.status)} />
            <Text variant="detail" color="secondary">
              {joinDetails([
                `Заказ ${formatOrderNumber(order)}`,
                order.amount_due > 0 && `к оплате ${formatMoney(order.amount_due)}`,
              ])}
            </Text>
          </Row>
        </Column>
        <Icon icon={CaretRightIcon} size={18} color="secondary" />
      </Row>
    </PressableView>
  );
}

/** Lists the client's active orders, then the vehicles that have none. */
export function CallerVehicles({ clientId, onNavigate }: Props): ReactNode {
  const orders = useRows('work_orders').filter(
    (order) => order.client_id === clientId && isOrderActive(order),
  );
  const otherVehicles = useRows('vehicles').filter(
    ({ id, client_id, archived }) =>
      client_id === clientId && !archived && !orders.some((order) => order.vehicle_id === id),
  );

  const rows = [
    ...orderBy(orders, ['created_at'], ['desc']).map((order) => (
      <ActiveOrderLine key={order.id} order={order} onNavigate={onNavigate} />
    )),
    ...sortBy(otherVehicles, ['plate']).map((vehicle) => (
      <VehicleLine key={vehicle.id} vehicle={vehicle} />
    )),
  ];

  return (
    <>
      {rows.slice(0, MAX_ROW_COUNT)}
      {rows.length > MAX_ROW_COUNT && (
        <Text variant="detail" color="secondary">
          Ещё{' '}
          {formatCount(rows.length - MAX_ROW_COUNT, ['автомобиль', 'автомобиля', 'автомобилей'])}
        </Text>
      )}
    </>
  );
}
