import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge, formatCountLabel } from './CountBadge';
import { IconTile, type IconComponent } from './Icon';
import { PressableView, type PressHandler } from './PressableView';
import { Text } from './Text';

interface Props {
  label: string;
  icon: IconComponent;
  badgeCount?: number;
  onPress: PressHandler;
}

/** A cell of a `GridCard` that opens a screen. */
export function ActionTile({ label, icon, badgeCount = 0, onPress }: Props): ReactNode {
  return (
    <PressableView
      aria-label={formatCountLabel(label, badgeCount)}
      onPress={onPress}
      style={styles.tile}
    >
      <View>
        <IconTile icon={icon} size={40} />
        <CountBadge count={badgeCount} />
      </View>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 4, paddingVertical: 6 },
});
