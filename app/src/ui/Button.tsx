import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  CORNER_RADII,
  createStylesHook,
  MIN_TOUCH_SIZE,
  useThemeColors,
  type ColorName,
} from '../theme';
import { Icon, type IconComponent } from './Icon';
import { PressableView, type PressHandler } from './PressableView';
import { Text } from './Text';

const LABEL_COLORS = {
  filled: 'onBrand',
  outlined: 'brandText',
  text: 'brandText',
  destructive: 'onError',
  destructiveText: 'error',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row. */
  fill?: boolean;
  /** For a label that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  fill,
  accessibilityLabel = label,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const color = isDisabled ? 'secondary' : LABEL_COLORS[variant];
  const hasBackground = variant !== 'text' && variant !== 'destructiveText';

  return (
    <PressableView
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        hasBackground && [styles.padded, isDisabled ? styles.disabled : styles[variant]],
        fill && styles.fill,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <>
          {icon && <Icon icon={icon} size={18} color={color} />}
          <Text
            variant={size === 'small' ? 'smallStrong' : 'strong'}
            color={color}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </PressableView>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: CORNER_RADII.card,
  },
  padded: { paddingHorizontal: 12, paddingVertical: 4 },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  small: { minHeight: MIN_TOUCH_SIZE },
  medium: { minHeight: 50 },
  large: { minHeight: 56 },
  filled: { backgroundColor: colors.brand },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: colors.error },
  disabled: { backgroundColor: colors.inset },
}));
