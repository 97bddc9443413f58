import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import {
  calculatePlacement,
  isSamePlacement,
  MINUTE_HEIGHT,
  type Placement,
} from '../model/dragGeometry';
import type { GridSurface } from './useGridSurface';

export const LONG_PRESS_MS = 300;
const MAX_HANDLE_HEIGHT = 28;

/**
 * After a long press, drags the block at `origin`, or resizes it when the press is on its bottom
 * edge. `onEnd` receives null when the system cancels the gesture.
 */
export function useBlockGesture(
  { metrics, scrollX, scrollY, drag }: GridSurface,
  origin: Placement,
  onStart: () => void,
  onEnd: (placement: Placement | null) => void,
): PanGesture {
  const left = origin.columnIndex * metrics.columnWidth;
  const top = origin.start * MINUTE_HEIGHT;
  const height = (origin.end - origin.start) * MINUTE_HEIGHT;
  const handleTop = height - Math.min(MAX_HANDLE_HEIGHT, height / 3);

  return usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,

    onActivate: ({ x, y }) => {
      'worklet';
      drag.set({
        mode: y >= handleTop ? 'resize' : 'move',
        origin,
        initialScroll: { x: scrollX.get(), y: scrollY.get() },
        initialPointer: { x: left + x - scrollX.get(), y: top + y - scrollY.get() },
        translation: { x: 0, y: 0 },
      });
      scheduleOnRN(onStart);
    },

    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const state = drag.get();
      if (state && isSamePlacement(state.origin, origin)) {
        drag.set({ ...state, translation: { x: translationX, y: translationY } });
      }
    },

    onDeactivate: ({ canceled }) => {
      'worklet';
      // A second finger on another block replaces the state, which this gesture must then ignore.
      const state = drag.get();
      if (!state || !isSamePlacement(state.origin, origin)) {
        scheduleOnRN(onEnd, null);
        return;
      }

      const scroll = { x: scrollX.get(), y: scrollY.get() };
      drag.set(null);
      scheduleOnRN(onEnd, canceled ? null : calculatePlacement(state, scroll, metrics));
    },
  });
}
