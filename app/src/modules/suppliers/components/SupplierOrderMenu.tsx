import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { isSupplierOrderEditable } from '@domkrat/core/suppliers/supplierRules';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { ActionMenu } from '../../../ui';
import { buildDeleteOrderRequest, buildUpdateOrderRequest } from '../services/supplierRequests';

/** For an order that is not received yet. */
export function SupplierOrderMenu({ order }: { order: SupplierOrder }): ReactNode {
  const navigation = useNavigation();
  const { sendWrite } = useOnlineWrite();
  const canEdit = isSupplierOrderEditable(order);

  function openOrderForm(): void {
    navigation.navigate('SupplierOrderForm', { supplierId: order.supplier_id, orderId: order.id });
  }

  async function closeOrder(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Закрыть заказ?',
      message: 'Недовезённые товары больше не ждём. Долг не изменится.',
      confirmLabel: 'Да, закрыть',
    });
    if (isConfirmed) {
      await sendWrite(buildUpdateOrderRequest(order.id, { status: 'received' }));
    }
  }

  async function deleteOrder(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Удалить заказ № ${order.number}?`,
      message: 'Если поставщик уже получил его, предупредите об отмене.',
      confirmLabel: 'Удалить',
      isDestructive: true,
    });
    if (isConfirmed && (await sendWrite(buildDeleteOrderRequest(order.id)))) {
      navigation.goBack();
    }
  }

  return (
    <ActionMenu
      actions={[
        canEdit && { label: 'Изменить', icon: PencilSimpleIcon, onPress: openOrderForm },
        canEdit && {
          label: 'Удалить заказ',
          icon: TrashIcon,
          isDestructive: true,
          onPress: deleteOrder,
        },
        !canEdit && { label: 'Закрыть заказ', icon: CheckCircleIcon, onPress: closeOrder },
      ]}
    />
  );
}
