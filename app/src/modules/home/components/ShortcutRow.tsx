import { hasPermission } from '@domkrat/core/employees/permissions';
import { useNavigation } from '@react-navigation/native';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { BasketIcon } from 'phosphor-react-native/src/icons/Basket';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePermissions } from '../../../sync/useCache';
import { Card, IconTile, Row, Text } from '../../../ui';

const SHORTCUTS = [
  { screen: 'NewOrder', label: 'Заказ', icon: PlusIcon, permission: 'orders.edit' },
  { screen: 'CounterSale', label: 'Продажа', icon: BasketIcon, permission: 'till.operate' },
  { screen: 'BookingForm', label: 'Запись', icon: CalendarPlusIcon, permission: 'schedule.edit' },
  { screen: 'Scanner', label: 'Сканер', icon: BarcodeIcon, permission: 'authenticated' },
  { screen: 'Shift', label: 'Смена', icon: CashRegisterIcon, permission: 'till.operate' },
] as const;

/** More do not fit 360 dp. The till tile also opens the shift, so that shortcut gives way. */
const MAX_SHORTCUT_COUNT = 4;

export function ShortcutRow(): ReactNode {
  const navigation = useNavigation();
  const permissions = usePermissions();

  return (
    <Row align="stretch">
      {SHORTCUTS.filter(({ permission }) => hasPermission(permissions, permission))
        .slice(0, MAX_SHORTCUT_COUNT)
        .map(({ screen, label, icon }) => (
          <Card
            key={screen}
            gap={4}
            onPress={() => navigation.navigate(screen)}
            style={styles.shortcut}
          >
            <IconTile icon={icon} size={44} />
            <Text variant="chip" numberOfLines={1}>
              {label}
            </Text>
          </Card>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', paddingHorizontal: 4, paddingVertical: 12 },
});
