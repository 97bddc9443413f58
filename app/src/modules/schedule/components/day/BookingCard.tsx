import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT_VARIANTS, TONE_COLORS, useColors } from '../../../../theme';
import { Text } from '../../../../ui';
import type { BookingDescription } from '../../describeBooking';
import { MINUTE_HEIGHT } from '../../dragGeometry';

export const CARD_RADIUS = 10;

const VERTICAL_INSETS = 12;
const MAX_FONT_SCALE = 1.15;

interface Props {
  description: BookingDescription;
  durationMinutes: number;
  hasHandle: boolean;
}

/** Fills its parent. A shorter card drops the state first, then the work, then the car. */
export function BookingCard({ description, durationMinutes, hasHandle }: Props): ReactNode {
  const colors = useColors();
  const { vehicle, vehicleName, clientName, workText, state } = description;
  const { foreground, background } = TONE_COLORS[state.tone];

  const title = vehicle?.plate ?? (vehicleName || clientName);
  const subtitle = vehicle ? vehicle.model || vehicle.make : vehicleName && clientName;

  const textHeight = durationMinutes * MINUTE_HEIGHT - VERTICAL_INSETS;
  const lineCount = Math.round(textHeight / TEXT_VARIANTS.caption.lineHeight - 0.4);
  const spareLineCount = lineCount - (subtitle ? 2 : 1);
  const hasStateLine = spareLineCount >= (workText ? 2 : 1);
  const workLineCount = spareLineCount - (hasStateLine ? 1 : 0);
  const textProps = { variant: 'caption', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;

  return (
    <View
      style={[
        styles.card,
        lineCount < 2 && styles.singleLineCard,
        { backgroundColor: colors[background], borderLeftColor: colors[foreground] },
      ]}
    >
      <Text {...textProps} color={foreground} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {subtitle !== '' && lineCount >= 2 && (
        <Text {...textProps} numberOfLines={1}>
          {subtitle}
        </Text>
      )}
      {workText !== '' && workLineCount > 0 && (
        <Text {...textProps} numberOfLines={workLineCount} style={styles.work}>
          {workText}
        </Text>
      )}
      {hasStateLine && (
        <Text {...textProps} color={foreground} numberOfLines={1}>
          {state.label}
        </Text>
      )}
      {hasHandle && lineCount >= 2 && (
        <View style={[styles.handle, { backgroundColor: colors[foreground] }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: 4,
    paddingLeft: 6,
    paddingRight: 2,
    borderRadius: CARD_RADIUS,
    borderLeftWidth: 3.5,
  },
  singleLineCard: { justifyContent: 'center', paddingTop: 0, borderRadius: 6 },
  title: { fontWeight: '700' },
  work: { fontWeight: '400' },
  handle: {
    position: 'absolute',
    bottom: 3,
    alignSelf: 'center',
    width: 22,
    height: 3,
    borderRadius: 2,
    opacity: 0.35,
  },
});
