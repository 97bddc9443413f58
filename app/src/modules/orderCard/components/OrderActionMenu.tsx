import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import { CarProfileIcon } from 'phosphor-react-native/src/icons/CarProfile';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { PercentIcon } from 'phosphor-react-native/src/icons/Percent';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useState, type ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { ActionMenu, OptionSheet } from '../../../ui';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import { useMechanicOptions } from '../../orders/hooks/useMechanicOptions';
import { useAllLinesEditor } from '../hooks/useAllLinesEditor';
import { CancelOrderSheet } from './CancelOrderSheet';
import { DiscountSheet } from './DiscountSheet';

export function OrderActionMenu({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const canEdit = useCanEditLines(order);
  const canManage = useHasPermission('orders.manage');
  const mechanicOptions = useMechanicOptions();
  const [openSheet, setOpenSheet] = useState<'mechanic' | 'discount' | 'cancel' | null>(null);

  const { id: orderId, lines } = order;
  const { canAssignMechanic, canSetDiscount, updateAllLines } = useAllLinesEditor(order);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <ActionMenu
        actions={[
          canAssignMechanic && {
            label: 'Механик на весь заказ',
            icon: WrenchIcon,
            onPress: () => setOpenSheet('mechanic'),
          },
          canSetDiscount && {
            label: 'Скидка на весь заказ',
            icon: PercentIcon,
            onPress: () => setOpenSheet('discount'),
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
              onPress: () => setOpenSheet('cancel'),
            },
        ]}
      />
      {openSheet === 'mechanic' && (
        <OptionSheet
          title="Механик на весь заказ"
          options={mechanicOptions}
          onSelect={(mechanic_id) => updateAllLines({ mechanic_id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'discount' && (
        <DiscountSheet lines={lines} onSave={updateAllLines} onClose={closeSheet} />
      )}
      {openSheet === 'cancel' && <CancelOrderSheet order={order} onClose={closeSheet} />}
    </>
  );
}
