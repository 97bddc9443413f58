import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, MIN_TOUCH_SIZE, TONE_COLORS, useThemeColors, type Tone } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { PressableView, type PressHandler } from './PressableView';
import { Text } from './Text';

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
  const styles = useStyles();
  const colors = useThemeColors();
  const contextColors = useContext(IsOnBandContext) ? BAND_COLORS : DEFAULT_COLORS;
  const { foreground, background } = tone ? TONE_COLORS[tone] : contextColors;

  return (
    <PressableView
      aria-label={badgeCount > 0 ? `${label}: ${badgeCount}` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={foreground} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="footnote" color="onError" allowFontScaling={false}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </Text>
        </View>
      )}
    </PressableView>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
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
