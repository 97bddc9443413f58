import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface Props {
  /** Reports a horizontal swipe made without zoom: 1 to the next element, -1 to the previous. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

export function ZoomableView({ onSwipe, children }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function updateTransform(scale: number, changeX: number, changeY: number): void {
    'worklet';
    const { x, y } = transform.get();
    const overflow = (scale - 1) / 2;

    transform.set({
      scale,
      x: clamp(x + changeX, -width * overflow, width * overflow),
      y: clamp(y + changeY, -height * overflow, height * overflow),
    });
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      updateTransform(clamp(transform.get().scale * scaleChange, 1, MAX_SCALE), 0, 0);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MIN_SWIPE_DISTANCE,
    onActivate: () => {
      updateTransform(transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, 0, 0);
    },
  });

  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      updateTransform(transform.get().scale, changeX, changeY);
    },
    onDeactivate: ({ translationX, canceled }) => {
      const isSwipe = transform.get().scale === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe && !canceled) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    },
  });

  const gesture = useSimultaneousGestures(pinch, doubleTap, pan);
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
