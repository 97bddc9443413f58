import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADII, TONE_COLORS, useThemeColors, type Tone } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { Text, useIsLargeText } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'brand', icon }: Props): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const isLargeText = useIsLargeText();

  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: useThemeColors()[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text
        variant="caption"
        color={foreground}
        numberOfLines={isLargeText ? undefined : 1}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: CORNER_RADII.badge,
  },
  label: { flexShrink: 1 },
});
