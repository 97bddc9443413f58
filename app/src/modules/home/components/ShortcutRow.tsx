import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { BasketIcon } from 'phosphor-react-native/src/icons/Basket';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useMenuItems } from '../../../navigation/useMenuItems';
import { ActionTile, GridCard } from '../../../ui';

const SHORTCUTS = [
  { screen: 'NewOrder', label: 'Заказ', icon: PlusIcon, permission: 'orders.edit' },
  { screen: 'CounterSale', label: 'Продажа', icon: BasketIcon, permission: 'till.operate' },
  { screen: 'BookingForm', label: 'Запись', icon: CalendarPlusIcon, permission: 'schedule.edit' },
  { screen: 'Scanner', label: 'Сканер', icon: BarcodeIcon, permission: 'authenticated' },
  { screen: 'Shift', label: 'Смена', icon: CashRegisterIcon, permission: 'till.operate' },
] as const;

/** More do not fit 360 dp. The till tile also opens the shift, so that shortcut gives way. */
const MAX_SHORTCUT_COUNT = 4;
const MIN_SHORTCUT_WIDTH = 56;

export function ShortcutRow(): ReactNode {
  const shortcuts = useMenuItems(SHORTCUTS).slice(0, MAX_SHORTCUT_COUNT);

  return (
    <GridCard minCellWidth={MIN_SHORTCUT_WIDTH} maxColumnCount={shortcuts.length}>
      {shortcuts.map(({ screen, label, icon, onPress }) => (
        <ActionTile key={screen} label={label} icon={icon} onPress={onPress} />
      ))}
    </GridCard>
  );
}
