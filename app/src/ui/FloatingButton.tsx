import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { CORNER_RADII, createStylesHook, FLOATING_SHADOW, SCREEN_PADDING } from '../theme';
import { BottomControls } from './BottomControls';
import { Icon } from './Icon';
import { PressableView, type PressHandler } from './PressableView';
import { Text } from './Text';

/** The bottom padding that lets the last row of a list scroll above the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface Props {
  /** What is added: `Заказ`. */
  label: string;
  /** The whole action: `Новый заказ`. */
  accessibilityLabel: string;
  onPress: PressHandler;
}

export function FloatingButton({ label, accessibilityLabel, onPress }: Props): ReactNode {
  const styles = useStyles();

  return (
    <BottomControls style={styles.container}>
      <PressableView aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
        <Icon icon={PlusIcon} size={20} color="onBrand" />
        <Text variant="strong" color="onBrand">
          {label}
        </Text>
      </PressableView>
    </BottomControls>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', right: SCREEN_PADDING, bottom: SCREEN_PADDING },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: CORNER_RADII.card,
    backgroundColor: colors.brand,
    boxShadow: FLOATING_SHADOW,
  },
}));
