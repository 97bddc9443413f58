import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { SCREEN_PADDING } from '../../../theme';
import { useColumnPager } from '../hooks/useColumnPager';
import { useDragMotion } from '../hooks/useDragMotion';
import { useDropTargetIndex } from '../hooks/useDropTargetIndex';
import { useMoveOrder } from '../hooks/useMoveOrder';
import type { ColumnOrders } from '../model/boardColumns';
import { COLUMN_GAP } from '../model/boardMetrics';
import { ColumnCardList } from './ColumnCardList';
import { ColumnChips } from './ColumnChips';
import { ColumnOptionSheet } from './ColumnOptionSheet';
import type { CardControls } from './DraggableCard';
import { DragOverlay } from './DragOverlay';

interface Drag {
  order: WorkOrder;
  /** Shown until the drop, so that a sync cannot unmount the card that owns the gesture. */
  groups: ColumnOrders[];
}

interface Props {
  groups: ColumnOrders[];
  query: string;
  /** Hidden during a drag. */
  floatingButton: ReactNode;
}

export function BoardPager({ groups: currentGroups, query, floatingButton }: Props): ReactNode {
  const { moveOrder, moveSheets } = useMoveOrder();
  const [drag, setDrag] = useState<Drag | null>(null);
  const [orderToMove, setOrderToMove] = useState<WorkOrder | null>(null);
  const groups = drag?.groups ?? currentGroups;

  const pager = useColumnPager();
  const motion = useDragMotion(pager, groups.length, drag !== null);
  const dropTargetIndex = useDropTargetIndex(motion);
  const { scrollRef, pageWidth, visibleIndex, scrollToColumn } = pager;
  const { boardRef } = motion;
  const columnWidth = pageWidth - COLUMN_GAP;

  const scrollToFirstMatch = useEffectEvent(() => {
    const matchIndex = groups.findIndex(({ orders }) => orders.length > 0);
    if (matchIndex >= 0 && groups[visibleIndex]?.orders.length === 0) scrollToColumn(matchIndex);
  });
  useEffect(() => {
    if (query !== '') scrollToFirstMatch();
  }, [query]);

  const controls: CardControls = {
    motion,
    draggedOrderId: drag?.order.id,
    onMovePress: setOrderToMove,
    onDragStart(order, columnIndex) {
      Keyboard.dismiss();
      if (columnIndex !== visibleIndex) scrollToColumn(columnIndex);
      setDrag({ order, groups });
    },
    onDragEnd(order, targetIndex) {
      const targetGroup = groups[targetIndex];
      setDrag(null);
      if (targetGroup) void moveOrder(order, targetGroup.column);
    },
  };

  return (
    <Animated.View ref={boardRef} collapsable={false} style={styles.board}>
      <ColumnChips groups={groups} selectedIndex={visibleIndex} onSelect={scrollToColumn} />
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.board}
        contentContainerStyle={styles.columns}
      >
        {groups.map((group, index) => (
          <ColumnCardList
            key={group.column.id}
            group={group}
            columnIndex={index}
            width={columnWidth}
            isSearching={query !== ''}
            isDropTarget={drag !== null && index === dropTargetIndex}
            controls={controls}
          />
        ))}
      </Animated.ScrollView>
      {drag ? (
        <DragOverlay
          order={drag.order}
          targetColumn={groups[dropTargetIndex]?.column}
          cardWidth={columnWidth}
          motion={motion}
        />
      ) : (
        floatingButton
      )}
      {orderToMove && (
        <ColumnOptionSheet
          order={orderToMove}
          onSelect={(column) => moveOrder(orderToMove, column)}
          onClose={() => setOrderToMove(null)}
        />
      )}
      {moveSheets}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: SCREEN_PADDING },
});
