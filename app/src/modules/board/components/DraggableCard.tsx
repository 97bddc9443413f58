import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useHasPermission } from '../../../sync/useCache';
import { LIST_GAP, MIN_TOUCH_SIZE } from '../../../theme';
import { Icon, PressableView } from '../../../ui';
import { formatOrderNumber } from '../../orders/model/orderLabels';
import { LONG_PRESS_DELAY_MS, useCardDragGesture } from '../hooks/useCardDragGesture';
import type { DragMotion } from '../hooks/useDragMotion';
import { BoardCard } from './BoardCard';

/** What the board gives to each card so that the card can be moved. */
export interface CardControls {
  motion: DragMotion;
  draggedOrderId: string | undefined;
  onDragStart: (order: WorkOrder, columnIndex: number) => void;
  onDragEnd: (order: WorkOrder, targetIndex: number) => void;
  onMovePress: (order: WorkOrder) => void;
}

interface Props {
  order: WorkOrder;
  columnIndex: number;
  controls: CardControls;
}

export function DraggableCard({ order, columnIndex, controls }: Props): ReactNode {
  const navigation = useNavigation();
  const canMove = useHasPermission('orders.edit') && isOrderActive(order);
  const isDragged = controls.draggedOrderId === order.id;
  const dragGesture = useCardDragGesture({
    motion: controls.motion,
    columnIndex,
    isEnabled: canMove && (isDragged || controls.draggedOrderId === undefined),
    onDragStart: () => controls.onDragStart(order, columnIndex),
    onDragEnd: (targetIndex) => controls.onDragEnd(order, targetIndex),
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={[styles.frame, isDragged && styles.dragged]}>
        <PressableView
          onPress={() => navigation.navigate('Order', { orderId: order.id })}
          // A press that has become a drag must not also open the order.
          onLongPress={canMove ? noop : undefined}
          delayLongPress={LONG_PRESS_DELAY_MS}
        >
          <BoardCard order={order} />
        </PressableView>
        {canMove && (
          <PressableView
            aria-label={`Переместить заказ ${formatOrderNumber(order)}`}
            onPress={() => controls.onMovePress(order)}
            style={styles.moveButton}
          >
            <Icon icon={ArrowsLeftRightIcon} size={18} color="secondary" />
          </PressableView>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: LIST_GAP },
  dragged: { opacity: 0.35 },
  moveButton: {
    position: 'absolute',
    top: 42,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
