import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DragMotion } from './useDragMotion';

/** The index of the column that receives a released card. It changes before the scroll ends. */
export function useDropTargetIndex({ targetIndex }: DragMotion): number {
  const [dropTargetIndex, setDropTargetIndex] = useState(0);

  useAnimatedReaction(
    () => targetIndex.get(),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setDropTargetIndex, index);
    },
  );

  return dropTargetIndex;
}
