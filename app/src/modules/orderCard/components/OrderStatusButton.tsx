import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasPermission } from '../../../sync/useCache';
import { CORNER_RADII, TONE_COLORS, useThemeColors } from '../../../theme';
import { Badge, Icon, PressableView, Text } from '../../../ui';
import { ColumnOptionSheet } from '../../board/components/ColumnOptionSheet';
import { useMoveOrder } from '../../board/hooks/useMoveOrder';
import { useOrderStatusLabel } from '../../orders/hooks/useOrderStatusLabel';
import { getOrderStatusTone } from '../../orders/model/orderLabels';

/** Shows the order's column, and moves the order to another one. */
export function OrderStatusButton({ order }: { order: WorkOrder }): ReactNode {
  const colors = useThemeColors();
  const canMove = useHasPermission('orders.edit') && isOrderActive(order);
  const label = useOrderStatusLabel(order);
  const { moveOrder, moveSheets } = useMoveOrder();
  const [isSelecting, setIsSelecting] = useState(false);

  const tone = getOrderStatusTone(order.status);
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <>
      {canMove ? (
        <PressableView
          aria-label={`Этап: ${label}`}
          hitSlop={10}
          onPress={() => setIsSelecting(true)}
          style={[styles.button, { backgroundColor: colors[background] }]}
        >
          <Text variant="chip" color={foreground} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          <Icon icon={CaretDownIcon} size={14} color={foreground} weight="bold" />
        </PressableView>
      ) : (
        <Badge label={label} tone={tone} />
      )}
      {isSelecting && (
        <ColumnOptionSheet
          order={order}
          onSelect={(column) => moveOrder(order, column)}
          onClose={() => setIsSelecting(false)}
        />
      )}
      {moveSheets}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: CORNER_RADII.badge,
  },
  label: { flexShrink: 1 },
});
