import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { measure } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DragMotion } from './useDragMotion';

export const LONG_PRESS_DELAY_MS = 300;

interface CardDragOptions {
  motion: DragMotion;
  columnIndex: number;
  isEnabled: boolean;
  onDragStart: () => void;
  /** A cancelled drag ends with the card's own `columnIndex`. */
  onDragEnd: (targetIndex: number) => void;
}

export function useCardDragGesture({
  motion: { boardRef, origin, translation, targetIndex },
  columnIndex,
  isEnabled,
  onDragStart,
  onDragEnd,
}: CardDragOptions): PanGesture {
  return usePanGesture({
    enabled: isEnabled,
    activateAfterLongPress: LONG_PRESS_DELAY_MS,
    onActivate: ({ absoluteX, absoluteY, x, y }) => {
      'worklet';
      const { pageX, pageY } = measure(boardRef) ?? { pageX: 0, pageY: 0 };
      const pointerX = absoluteX - pageX;

      origin.set({ cardX: pointerX - x, cardY: absoluteY - pageY - y, pointerX });
      translation.set({ x: 0, y: 0 });
      targetIndex.set(columnIndex);
      scheduleOnRN(onDragStart);
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      translation.set({ x: translationX, y: translationY });
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(onDragEnd, canceled ? columnIndex : targetIndex.get());
    },
  });
}
