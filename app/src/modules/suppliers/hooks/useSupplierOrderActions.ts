import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { useNavigation } from '@react-navigation/native';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { buildDeleteSupplierOrderRequest } from '../services/supplierOrderRequests';
import { useUpdateSupplierOrderWrite } from './useSupplierWrites';

interface SupplierOrderActions {
  closeOrder: () => Promise<void>;
  deleteOrder: () => Promise<void>;
}

/** Each action asks for confirmation. A deletion also closes the screen. */
export function useSupplierOrderActions(order: SupplierOrder): SupplierOrderActions {
  const navigation = useNavigation();
  const update = useUpdateSupplierOrderWrite(order.id);
  const deletion = useOnlineWrite(buildDeleteSupplierOrderRequest);

  async function closeOrder(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Закрыть заказ?',
      message: 'Недовезённые товары больше не ждём. Долг не изменится.',
      confirmLabel: 'Да, закрыть',
    });
    if (isConfirmed) {
      await update.sendWrite({ status: 'received' });
    }
  }

  async function deleteOrder(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Удалить заказ № ${order.number}?`,
      message: 'Если поставщик уже получил его, предупредите об отмене.',
      confirmLabel: 'Удалить',
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.sendWrite(order.id))) {
      navigation.goBack();
    }
  }

  return { closeOrder, deleteOrder };
}
