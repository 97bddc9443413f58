import { useMemo } from 'react';
import {
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import type { DragState, GridMetrics } from '../model/dragGeometry';

const VISIBLE_COLUMN_COUNT = 3;
/** The visible part of the next column shows that the grid scrolls horizontally. */
const NEXT_COLUMN_FRACTION = 0.25;

/** The day grid's state that is shared with the UI thread. */
export interface GridSurface {
  metrics: GridMetrics;
  horizontalRef: AnimatedRef<Animated.ScrollView>;
  verticalRef: AnimatedRef<Animated.ScrollView>;
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
  drag: SharedValue<DragState | null>;
}

export function useGridSurface(
  columnCount: number,
  viewportWidth: number,
  viewportHeight: number,
): GridSurface {
  const horizontalRef = useAnimatedRef<Animated.ScrollView>();
  const verticalRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useScrollOffset(horizontalRef);
  const scrollY = useScrollOffset(verticalRef);
  const drag = useSharedValue<DragState | null>(null);

  const visibleCount = Math.min(columnCount, VISIBLE_COLUMN_COUNT + NEXT_COLUMN_FRACTION);
  const columnWidth = Math.floor(viewportWidth / visibleCount);
  const metrics = useMemo(
    () => ({ columnWidth, columnCount, viewportWidth, viewportHeight }),
    [columnWidth, columnCount, viewportWidth, viewportHeight],
  );

  return useMemo(
    () => ({ metrics, horizontalRef, verticalRef, scrollX, scrollY, drag }),
    [metrics, horizontalRef, verticalRef, scrollX, scrollY, drag],
  );
}
