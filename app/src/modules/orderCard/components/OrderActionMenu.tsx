import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import { CarProfileIcon } from 'phosphor-react-native/src/icons/CarProfile';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TireIcon } from 'phosphor-react-native/src/icons/Tire';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useState, type ReactNode } from 'react';
import { useHasPermission, useOrganisation, useRow } from '../../../sync/useCache';
import { ActionMenu } from '../../../ui';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import { CancelOrderSheet } from './CancelOrderSheet';

export function OrderActionMenu({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const canEdit = useCanEditLines(order);
  const canCreate = useHasPermission('orders.edit');
  const canManage = useHasPermission('orders.manage');
  const { is_tyre_storage_enabled } = useOrganisation();
  const isCached = useRow('work_orders', order.id) !== undefined;
  const [isCancelling, setIsCancelling] = useState(false);

  const orderId = order.id;
  const canStoreTyres =
    is_tyre_storage_enabled &&
    canCreate &&
    isCached &&
    order.status !== 'cancelled' &&
    order.status !== 'draft';
  const canClaimWarranty =
    canCreate && canManage && order.status === 'closed' && order.kind !== 'counter_sale';

  return (
    <>
      <ActionMenu
        actions={[
          canStoreTyres && {
            label: 'Принять шины на хранение',
            icon: TireIcon,
            onPress: () => navigation.navigate('TyreIntake', { orderId }),
          },
          canClaimWarranty && {
            label: 'Гарантийный ремонт',
            icon: ShieldCheckIcon,
            onPress: () => navigation.navigate('NewWarrantyOrder', { orderId }),
          },
          canEdit && {
            label: 'Сменить автомобиль или клиента',
            icon: CarProfileIcon,
            onPress: () => navigation.navigate('OrderVehicle', { orderId }),
          },
          {
            label: 'История изменений',
            icon: ClockCounterClockwiseIcon,
            onPress: () => navigation.navigate('OrderHistory', { orderId }),
          },
          canManage &&
            !isOrderFinished(order) && {
              label: 'Отменить заказ',
              icon: XCircleIcon,
              isDestructive: true,
              onPress: () => setIsCancelling(true),
            },
        ]}
      />
      {isCancelling && <CancelOrderSheet order={order} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
