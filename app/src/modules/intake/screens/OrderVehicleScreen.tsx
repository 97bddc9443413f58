import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useFormExit } from '../../../common/useFormExit';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { Button, MissingRecordScreen, Notice, ScrollContent, StackScreen } from '../../../ui';
import { useClientVehicleForm } from '../../clients/hooks/useClientVehicleForm';
import { useOrderPatch } from '../../orders/hooks/useOrderPatch';
import { orderCodeMessages } from '../../orders/model/codeMessages';
import { formatOrderTitle } from '../../orders/model/orderLabels';
import { OrderVehicleFields } from '../components/OrderVehicleFields';

function OrderVehicleForm({ order }: { order: WorkOrder }): ReactNode {
  const isClientLocked = order.payments.length > 0 || order.points_spent > 0;
  const form = useClientVehicleForm({ clientId: isClientLocked ? order.client_id : null });
  const saveFields = useOrderPatch(order);
  const exitForm = useFormExit(form.isDirty);
  const { runAction } = useAsyncAction();

  const isRefused = isClientLocked && form.client?.id !== order.client_id;

  async function saveVehicle(): Promise<void> {
    const ownerIds = await form.saveClientAndVehicle();
    if (ownerIds && (await saveFields(ownerIds))) {
      exitForm();
    }
  }

  return (
    <StackScreen
      title="Автомобиль и клиент"
      subtitle={formatOrderTitle(order)}
      footer={
        <Button
          label="Сохранить"
          size="large"
          isDisabled={isRefused}
          onPress={() => runAction(saveVehicle)}
        />
      }
    >
      <ScrollContent isRefreshable={false}>
        {isRefused && <Notice tone="warning" message={orderCodeMessages.order_client_locked} />}
        <OrderVehicleFields form={form} />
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
