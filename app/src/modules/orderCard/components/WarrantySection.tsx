import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { StackActions, useNavigation } from '@react-navigation/native';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactNode } from 'react';
import { sortByNewest } from '../../../common/sortByNewest';
import { useRows } from '../../../sync/useCache';
import { ListCard, ListRow, SwitchField } from '../../../ui';
import { useOrder } from '../../orders/hooks/useOrder';
import {
  formatOrderNumber,
  formatOrderTitle,
  MECHANIC_FAULT_TEXTS,
} from '../../orders/model/orderLabels';
import { usePayFieldEditor } from '../hooks/usePayFieldEditor';

function OrderLink({
  orderId,
  title,
  subtitle,
}: {
  orderId: string;
  title: string;
  subtitle: string;
}): ReactNode {
  const navigation = useNavigation();

  return (
    <ListRow
      icon={ShieldCheckIcon}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.dispatch(StackActions.push('Order', { orderId }))}
    />
  );
}

function OriginalOrderCard({
  order,
  originalOrderId,
}: {
  order: WorkOrder;
  originalOrderId: string;
}): ReactNode {
  const originalOrder = useOrder(originalOrderId).order;
  const { canEdit, saveFields } = usePayFieldEditor(order);

  return (
    <ListCard>
      <OrderLink
        orderId={originalOrderId}
        title="Гарантийный ремонт"
        subtitle={
          originalOrder ? `По заказу ${formatOrderNumber(originalOrder)}` : 'По прошлому заказу'
        }
      />
      {canEdit ? (
        <SwitchField
          {...MECHANIC_FAULT_TEXTS}
          value={order.is_mechanic_fault}
          onChange={(is_mechanic_fault) => void saveFields({ is_mechanic_fault })}
        />
      ) : (
        order.is_mechanic_fault && (
          <ListRow title={MECHANIC_FAULT_TEXTS.label} subtitle={MECHANIC_FAULT_TEXTS.hint} />
        )
      )}
    </ListCard>
  );
}

/** Links a warranty order with its original order, in both directions. */
export function WarrantySection({ order }: { order: WorkOrder }): ReactNode {
  const warrantyOrders = useRows('work_orders').filter(
    ({ original_order_id, status }) => original_order_id === order.id && status !== 'cancelled',
  );

  return (
    <>
      {order.original_order_id !== null && (
        <OriginalOrderCard order={order} originalOrderId={order.original_order_id} />
      )}
      {warrantyOrders.length > 0 && (
        <ListCard>
          {sortByNewest(warrantyOrders).map((row) => (
            <OrderLink
              key={row.id}
              orderId={row.id}
              title="Обращение по гарантии"
              subtitle={formatOrderTitle(row)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
