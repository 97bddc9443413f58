import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TEXT_VARIANTS } from '../theme';
import { MAX_FONT_SCALE, Text } from './Text';

/** An upper estimate of the mean width of a character in a bold amount, in ems. */
const CHARACTER_WIDTH = 0.62;

interface Props extends Pick<ComponentProps<typeof Text>, 'color' | 'align'> {
  variant: 'figure' | 'display' | 'title';
  children: string;
}

/**
 * A large amount that shrinks to its container's width. It has no line limit, which
 * `adjustsFontSizeToFit` would need, so an amount that still does not fit wraps and loses no digit.
 */
export function FigureText({ variant, children, ...props }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const fittingSize = width / (children.length * CHARACTER_WIDTH * fontScale);
  const fontSize = Math.min(TEXT_VARIANTS[variant].fontSize, fittingSize);

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Text {...props} variant={variant} style={width > 0 && { fontSize }}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
