import { useCallback, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
  type AnimatedRef,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { SCREEN_PADDING } from '../../../theme';
import { NEXT_COLUMN_VISIBLE_WIDTH } from '../model/boardMetrics';

export interface ColumnPager {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** The width of a column and the gap after it. */
  pageWidth: number;
  visibleIndex: number;
  scrollToColumn: (index: number) => void;
}

export function useColumnPager(): ColumnPager {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const pageWidth = useSafeAreaFrame().width - SCREEN_PADDING - NEXT_COLUMN_VISIBLE_WIDTH;
  const [visibleIndex, setVisibleIndex] = useState(0);

  useAnimatedReaction(
    () => Math.max(0, Math.round(scrollOffset.get() / pageWidth)),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setVisibleIndex, index);
    },
  );

  const scrollToColumn = useCallback(
    (index: number) => scrollRef.current?.scrollTo({ x: index * pageWidth, animated: true }),
    [scrollRef, pageWidth],
  );

  return { scrollRef, pageWidth, visibleIndex, scrollToColumn };
}
