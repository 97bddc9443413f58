import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADII, createStylesHook } from '../../../theme';
import { Text } from '../../../ui';

export function MessageBubble({ text }: { text: string }): ReactNode {
  return (
    <View style={useStyles().bubble}>
      <Text selectable>{text}</Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CORNER_RADII.card,
    borderBottomRightRadius: 4,
    backgroundColor: colors.brandTint,
  },
}));
