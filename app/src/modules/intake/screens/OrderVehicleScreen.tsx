import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { Button, MissingRecordScreen, Notice, ScrollContent, StackScreen } from '../../../ui';
import { orderCodeMessages } from '../../orders/model/codeMessages';
import { formatOrderTitle } from '../../orders/model/orderLabels';
import { OrderVehicleFields } from '../components/OrderVehicleFields';
import { OwnerNotices } from '../components/OwnerNotices';
import { useOrderVehicleForm } from '../hooks/useOrderVehicleForm';

function OrderVehicleForm({ order }: { order: WorkOrder }): ReactNode {
  const { form, isRefused, submitForm } = useOrderVehicleForm(order);

  return (
    <StackScreen
      title="Автомобиль и клиент"
      subtitle={formatOrderTitle(order)}
      footer={<Button label="Сохранить" size="large" isDisabled={isRefused} onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        {isRefused && <Notice tone="warning" message={orderCodeMessages.order_client_locked} />}
        <OrderVehicleFields form={form} />
        <OwnerNotices form={form} ownOrderId={order.id} />
      </ScrollContent>
    </StackScreen>
  );
}

export function OrderVehicleScreen(): ReactNode {
  const order = useRow('work_orders', useRouteParams('OrderVehicle').orderId);

  return order ? (
    <OrderVehicleForm order={order} />
  ) : (
    <MissingRecordScreen title="Автомобиль и клиент" />
  );
}
