import { scrollTo, useFrameCallback } from 'react-native-reanimated';
import { calculateAutoScrollSpeed, clampValue, GRID_HEIGHT } from '../model/dragGeometry';
import type { GridSurface } from './useGridSurface';

/** Limits the jump after a dropped frame. */
const MAX_FRAME_MS = 50;

/** Scrolls the grid while the dragging pointer is near an edge of the viewport. */
export function useAutoScroll({
  metrics,
  horizontalRef,
  verticalRef,
  scrollX,
  scrollY,
  drag,
}: GridSurface): void {
  const { columnWidth, columnCount, viewportWidth, viewportHeight } = metrics;
  const maxScrollX = Math.max(0, columnWidth * columnCount - viewportWidth);
  const maxScrollY = GRID_HEIGHT - viewportHeight;

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const state = drag.get();
    if (!state || !timeSincePreviousFrame) {
      return;
    }

    const { initialPointer, translation } = state;
    const frameMs = Math.min(timeSincePreviousFrame, MAX_FRAME_MS);
    const speedX = calculateAutoScrollSpeed(initialPointer.x, translation.x, viewportWidth);
    const speedY = calculateAutoScrollSpeed(initialPointer.y, translation.y, viewportHeight);

    if (speedX !== 0) {
      const x = clampValue(scrollX.get() + speedX * frameMs, 0, maxScrollX);
      scrollTo(horizontalRef, x, 0, false);
    }
    if (speedY !== 0) {
      const y = clampValue(scrollY.get() + speedY * frameMs, 0, maxScrollY);
      scrollTo(verticalRef, 0, y, false);
    }
  });
}
