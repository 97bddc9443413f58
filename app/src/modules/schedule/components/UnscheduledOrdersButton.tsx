import type { LocalDate } from '@domkrat/core/common/localTime';
import { useNavigation } from '@react-navigation/native';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { useMemo, useState, type ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { createStylesHook, FLOATING_SHADOW, MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../../theme';
import { Icon, PressableView, Text } from '../../../ui';
import { listUnscheduledOrders } from '../model/bookingSelectors';
import { OrderPickerSheet } from './OrderPickerSheet';
import { ScheduleStrip } from './ScheduleStrip';

interface Props {
  date: LocalDate;
  variant: 'floating' | 'strip';
}

/** Shown while an open order has no booking. */
export function UnscheduledOrdersButton({ date, variant }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const allOrders = useRows('work_orders');
  const bookings = useRows('bookings');
  const orders = useMemo(() => listUnscheduledOrders(allOrders, bookings), [allOrders, bookings]);
  const [isOpen, setIsOpen] = useState(false);
  if (orders.length === 0) {
    return null;
  }

  return (
    <>
      {variant === 'strip' ? (
        <ScheduleStrip
          tone="neutral"
          icon={ClipboardTextIcon}
          text={`Заказы без записи: ${orders.length}`}
          actionLabel="Выбрать"
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <PressableView
          aria-label={`Заказы без записи: ${orders.length}`}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          <Icon icon={ClipboardTextIcon} size={18} color="brandText" />
          <Text variant="smallStrong" color="brandText" maxFontSizeMultiplier={1.2}>
            Без записи: {orders.length}
          </Text>
        </PressableView>
      )}
      {isOpen && (
        <OrderPickerSheet
          title="Заказы без записи"
          orders={orders}
          onSelect={({ id }) => navigation.navigate('BookingForm', { orderId: id, date })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    right: SCREEN_PADDING,
    bottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
