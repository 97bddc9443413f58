import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { Text } from './Text';

/** Returns the accessibility label of a button that shows a `CountBadge`. */
export function formatCountLabel(label: string, count: number): string {
  return count > 0 ? `${label}: ${count}` : label;
}

/** Overlaps the top right corner of its parent. Renders nothing for a `count` of 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }

  return (
    <View style={styles.badge}>
      <Text variant="footnote" color="onError" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
}));
