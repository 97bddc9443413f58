import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, TONE_COLORS, useThemeColors, type Tone } from '../theme';
import { CountBadge, formatCountLabel } from './CountBadge';
import { Icon, type IconComponent } from './Icon';
import { PressableView, type PressHandler } from './PressableView';

/** True inside the dark header band of a tab. */
export const IsOnBandContext = createContext(false);

const BAND_COLORS = { foreground: 'onBand', background: 'bandControl' } as const;
const DEFAULT_COLORS = { foreground: 'text', background: 'inset' } as const;

interface Props {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: PressHandler;
  tone?: Tone;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  badgeCount = 0,
  isDisabled,
}: Props): ReactNode {
  const colors = useThemeColors();
  const contextColors = useContext(IsOnBandContext) ? BAND_COLORS : DEFAULT_COLORS;
  const { foreground, background } = tone ? TONE_COLORS[tone] : contextColors;

  return (
    <PressableView
      aria-label={formatCountLabel(label, badgeCount)}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={foreground} />
      <CountBadge count={badgeCount} />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
