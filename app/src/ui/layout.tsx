import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useThemeColors, type Spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 0, align, justify, fill, style, ...props }: StackProps): ReactNode {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && styles.fill, style]}
      {...props}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column gap={8} align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useThemeColors().border }]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: StyleSheet.hairlineWidth },
});
