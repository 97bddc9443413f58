import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  CORNER_RADII,
  MIN_TOUCH_SIZE,
  SCREEN_PADDING,
  TONE_COLORS,
  useThemeColors,
  type Tone,
} from '../../../theme';
import { Icon, PressableView, Text, type IconComponent, type PressHandler } from '../../../ui';

interface Props {
  tone: Tone;
  icon: IconComponent;
  text: string;
  actionLabel: string;
  onPress: PressHandler;
}

/** A one-line notice above or below the grid, with its own margins. */
export function ScheduleStrip({ tone, icon, text, actionLabel, onPress }: Props): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useThemeColors()[background];

  return (
    <PressableView
      aria-label={`${text}. ${actionLabel}`}
      onPress={onPress}
      style={[styles.strip, { backgroundColor }]}
    >
      <Icon icon={icon} size={18} color={foreground} />
      <Text fill variant="label" color={foreground} numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
      <Text variant="smallStrong" color={foreground} maxFontSizeMultiplier={1.3}>
        {actionLabel}
      </Text>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SCREEN_PADDING,
    marginVertical: 4,
    paddingHorizontal: 12,
    borderRadius: CORNER_RADII.tile,
  },
});
