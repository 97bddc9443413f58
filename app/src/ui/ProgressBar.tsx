import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useThemeColors, type ColorName } from '../theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'accent' }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.track, { width: `${percent}%`, backgroundColor: useThemeColors()[color] }]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 5, borderRadius: 3, backgroundColor: colors.border },
}));
