import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { isSupplierOrderEditable } from '@domkrat/core/suppliers/supplierRules';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { ActionMenu } from '../../../ui';
import { useSupplierOrderActions } from '../hooks/useSupplierOrderActions';

/** For an order that is not received yet. */
export function SupplierOrderMenu({ order }: { order: SupplierOrder }): ReactNode {
  const navigation = useNavigation();
  const { closeOrder, deleteOrder } = useSupplierOrderActions(order);
  const canEdit = isSupplierOrderEditable(order);

  function openOrderForm(): void {
    navigation.navigate('SupplierOrderForm', { supplierId: order.supplier_id, orderId: order.id });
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
