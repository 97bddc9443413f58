import { range } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CORNER_RADII, createStylesHook, LIST_GAP } from '../theme';

export function SkeletonList({ rowCount = 4, rowHeight = 72 }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 625 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View role="progressbar" aria-label="Загрузка" style={[styles.list, pulseStyle]}>
      {range(rowCount).map((index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: LIST_GAP },
  row: { borderRadius: CORNER_RADII.card, backgroundColor: colors.inset },
}));
