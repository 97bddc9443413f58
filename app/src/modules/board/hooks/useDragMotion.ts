import { useEffect, useMemo } from 'react';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { NEXT_COLUMN_VISIBLE_WIDTH } from '../model/boardMetrics';
import type { ColumnPager } from './useColumnPager';

const EDGE_SCROLL_INTERVAL_MS = 900;

/** A card that is picked up near an edge must move this far towards it before the board scrolls. */
const MIN_EDGE_TRANSLATION = 16;

/** The state of a drag that the UI thread reads and writes. */
export interface DragMotion {
  /** The view that `origin` is relative to. */
  boardRef: AnimatedRef<Animated.View>;
  /** The positions of the card and the pointer at the start of the drag. */
  origin: SharedValue<{ cardX: number; cardY: number; pointerX: number }>;
  translation: SharedValue<{ x: number; y: number }>;
  /** The column that receives the card when it is released. */
  targetIndex: SharedValue<number>;
}

function getEdgeDirection(pointerX: number, translationX: number, pageWidth: number): number {
  'worklet';
  if (pointerX > pageWidth && translationX > MIN_EDGE_TRANSLATION) return 1;
  if (pointerX < NEXT_COLUMN_VISIBLE_WIDTH && translationX < -MIN_EDGE_TRANSLATION) return -1;
  return 0;
}

/** While a dragged card is held at an edge, scrolls the board by one column per interval. */
export function useDragMotion(
  { scrollRef, pageWidth }: ColumnPager,
  columnCount: number,
  isDragging: boolean,
): DragMotion {
  const boardRef = useAnimatedRef<Animated.View>();
  const origin = useSharedValue({ cardX: 0, cardY: 0, pointerX: 0 });
  const translation = useSharedValue({ x: 0, y: 0 });
  const targetIndex = useSharedValue(0);
  const nextScrollTime = useSharedValue(0);

  const edgeScroll = useFrameCallback(({ timestamp }) => {
    const translationX = translation.get().x;
    const direction = getEdgeDirection(
      origin.get().pointerX + translationX,
      translationX,
      pageWidth,
    );
    const nextIndex = clamp(targetIndex.get() + direction, 0, columnCount - 1);

    if (nextIndex !== targetIndex.get() && timestamp >= nextScrollTime.get()) {
      targetIndex.set(nextIndex);
      nextScrollTime.set(timestamp + EDGE_SCROLL_INTERVAL_MS);
      scrollTo(scrollRef, nextIndex * pageWidth, 0, true);
    }
  }, false);

  useEffect(() => edgeScroll.setActive(isDragging), [edgeScroll, isDragging]);

  return useMemo(
    () => ({ boardRef, origin, translation, targetIndex }),
    [boardRef, origin, translation, targetIndex],
  );
}
