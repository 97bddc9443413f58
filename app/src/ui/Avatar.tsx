import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { Text } from './Text';

function getInitials(name: string): string {
  const words = name.match(/[A-Za-zА-яЁё\d]+/g) ?? [];
  return words
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const styles = useStyles();

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Text
        variant={size < 36 ? 'footnote' : 'smallStrong'}
        color="brandText"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brandTint },
}));
