import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { sortByNewest } from '../../../common/sortByNewest';
import { useRows } from '../../../sync/useCache';
import { Button, Notice } from '../../../ui';
import { ClientDebtNotice } from '../../orders/components/ClientDebtNotice';
import { formatOrderTitle, summarizeOrder } from '../../orders/model/orderLabels';
import { StoredTyreSets } from '../../tyreSets/components/StoredTyreSets';
import type { OrderOwnerForm } from '../hooks/useOrderOwnerForm';

function UnfinishedOrderNotice({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const isEstimate = order.status === 'draft';

  return (
    <Notice
      tone="warning"
      title={isEstimate ? 'На этот автомобиль есть расчёт' : 'Автомобиль уже в работе'}
      message={joinDetails([
        formatOrderTitle(order),
        formatMoney(order.total),
        summarizeOrder(order),
      ])}
    >
      <Button
        label={isEstimate ? 'Открыть расчёт' : 'Открыть заказ'}
        variant="outlined"
        size="small"
        onPress={() => navigation.dispatch(StackActions.replace('Order', { orderId: order.id }))}
      />
    </Notice>
  );
}

/** What an advisor must know about the selected client and vehicle before taking the job. */
export function OwnerNotices({
  form,
  ownOrderId,
}: {
  form: OrderOwnerForm;
  ownOrderId: string;
}): ReactNode {
  const { client, vehicle, vehicleId } = form;
  const unfinishedOrders = useRows('work_orders').filter(
    (order) => order.vehicle_id === vehicleId && order.id !== ownOrderId && !isOrderFinished(order),
  );

  return (
    <>
      {(client?.archived || vehicle?.archived) && (
        <Notice
          tone="neutral"
          message="Карточка в архиве. После сохранения она вернётся в общий список."
        />
      )}
      {sortByNewest(unfinishedOrders).map((order) => (
        <UnfinishedOrderNotice key={order.id} order={order} />
      ))}
      <ClientDebtNotice clientId={client?.id} />
      <StoredTyreSets clientId={client?.id} vehicleId={vehicleId} />
    </>
  );
}
