import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CORNER_RADII, createStylesHook, FLOATING_SHADOW } from '../../../../theme';
import { Text } from '../../../../ui';
import { useAutoScroll } from '../../hooks/useAutoScroll';
import type { GridSurface } from '../../hooks/useGridSurface';
import type { BookingDescription } from '../../model/describeBooking';
import {
  calculatePlacement,
  getPlacementFrame,
  isSamePlacement,
  type Placement,
} from '../../model/dragGeometry';
import { formatTimeRange } from '../../model/scheduleLabels';
import { BookingCard, CARD_RADIUS } from './BookingCard';

const SNAP_ANIMATION = { duration: 70 };

interface Props {
  surface: GridSurface;
  origin: Placement;
  description: BookingDescription;
}

/** The copy of a booking that follows the drag on the UI thread. Only its text renders in React. */
export function DragPreview({ surface, origin, description }: Props): ReactNode {
  const styles = useStyles();
  const { metrics, scrollX, scrollY, drag } = surface;
  const placement = useSharedValue(origin);
  const [renderedPlacement, setRenderedPlacement] = useState(origin);

  useAutoScroll(surface);

  useAnimatedReaction(
    () => {
      const state = drag.get();
      return state && calculatePlacement(state, { x: scrollX.get(), y: scrollY.get() }, metrics);
    },
    (nextPlacement) => {
      if (nextPlacement && !isSamePlacement(nextPlacement, placement.get())) {
        placement.set(nextPlacement);
        scheduleOnRN(setRenderedPlacement, nextPlacement);
      }
    },
  );

  const frameStyle = useAnimatedStyle(() => {
    const { left, top, width, height } = getPlacementFrame(placement.get(), metrics);

    return {
      width,
      height: withTiming(height, SNAP_ANIMATION),
      transform: [
        { translateX: withTiming(left, SNAP_ANIMATION) },
        { translateY: withTiming(top, SNAP_ANIMATION) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.preview, frameStyle]}>
      <BookingCard
        description={description}
        placement={renderedPlacement}
        scrollY={scrollY}
        hasHandle
      />
      <View role="status" style={styles.timeLabel}>
        <Text variant="caption" color="onBrand" allowFontScaling={false} numberOfLines={1}>
          {formatTimeRange(renderedPlacement)}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    zIndex: 1,
    borderRadius: CARD_RADIUS,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  timeLabel: {
    position: 'absolute',
    top: -26,
    alignSelf: 'center',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: CORNER_RADII.badge,
    backgroundColor: colors.brand,
  },
}));
