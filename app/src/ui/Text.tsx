import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { TEXT_VARIANTS, useThemeColors, type ColorName, type TextVariant } from '../theme';

export const MAX_FONT_SCALE = 1.6;
const LARGE_FONT_SCALE = 1.25;

/** True when the system text is too large for a label and an amount to share a line. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...props
}: Props): ReactNode {
  const colors = useThemeColors();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, fill: { flex: 1 } });
