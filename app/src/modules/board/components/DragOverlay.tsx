import type { BoardColumn } from '@domkrat/core/board/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CORNER_RADII, createStylesHook, FLOATING_SHADOW, SCREEN_PADDING } from '../../../theme';
import { Text } from '../../../ui';
import type { DragMotion } from '../hooks/useDragMotion';
import { BoardCard } from './BoardCard';

interface Props {
  order: WorkOrder;
  targetColumn: BoardColumn | undefined;
  cardWidth: number;
  motion: DragMotion;
}

/** Draws the dragged card under the pointer and names the column that would receive it. */
export function DragOverlay({
  order,
  targetColumn,
  cardWidth,
  motion: { origin, translation },
}: Props): ReactNode {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: origin.get().cardX + translation.get().x },
      { translateY: origin.get().cardY + translation.get().y },
      { rotate: '2deg' },
    ],
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View aria-hidden style={[styles.card, { width: cardWidth }, positionStyle]}>
        <BoardCard order={order} />
      </Animated.View>
      <View style={styles.hint}>
        <Text variant="strong" color="onBrand" align="center" aria-live="polite">
          {targetColumn && targetColumn.id !== order.column_id
            ? `Отпустите: этап «${targetColumn.title}»`
            : 'Потяните к краю экрана'}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  card: { borderRadius: CORNER_RADII.card, boxShadow: FLOATING_SHADOW },
  hint: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    bottom: SCREEN_PADDING,
    padding: 17,
    borderRadius: CORNER_RADII.card,
    backgroundColor: colors.brand,
    boxShadow: FLOATING_SHADOW,
  },
}));
