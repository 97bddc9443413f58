import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, useThemeColors, type ColorName, type Tone } from '../theme';

type IconWeight = 'light' | 'regular' | 'bold' | 'fill';

/** An icon from `phosphor-react-native/src/icons`. */
export type IconComponent = ComponentType<{ size?: number; color?: string; weight?: IconWeight }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  weight?: IconWeight;
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  weight = 'regular',
}: IconProps): ReactNode {
  return <Glyph size={size} color={useThemeColors()[color]} weight={weight} />;
}

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 36 }: IconTileProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useThemeColors()[background];

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon
        icon={icon}
        size={Math.round(size * 0.54)}
        color={foreground}
        weight={size > 40 ? 'light' : 'regular'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
