import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { TEXT_VARIANTS, TONE_COLORS, useThemeColors } from '../../../../theme';
import { Text } from '../../../../ui';
import { formatVehicleLabel } from '../../../clients/model/clientLabels';
import type { BookingDescription } from '../../model/describeBooking';
import { clampValue, MINUTE_HEIGHT, type Placement } from '../../model/dragGeometry';
import { getBlockStyle } from '../blockStyle';

export const CARD_RADIUS = 10;

const LINE_HEIGHT = TEXT_VARIANTS.caption.lineHeight;
const VERTICAL_INSETS = 11;
const MAX_FONT_SCALE = 1.15;

interface CardTextProps {
  description: BookingDescription;
  lineCount: number;
}

/** With fewer lines the state is dropped first, then the work joins the line of the car. */
function CardText({ description, lineCount }: CardTextProps): ReactNode {
  const { vehicle, vehicleName, clientName, workText, partText, state, isRequest } = description;
  const { foreground } = TONE_COLORS[state.tone];
  const title = joinDetails([
    isRequest && 'Заявка',
    formatVehicleLabel(vehicle) ?? (vehicleName || clientName),
  ]);
  const subtitle = joinDetails([
    partText,
    vehicle ? vehicle.model || vehicle.make : vehicleName && clientName,
  ]);

  const remainingLineCount = lineCount - (subtitle ? 2 : 1);
  const hasStateLine = remainingLineCount >= (workText ? 2 : 1);
  const workLineCount = remainingLineCount - (hasStateLine ? 1 : 0);
  const textProps = {
    variant: 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <>
      <Text {...textProps} color={foreground} style={styles.title}>
        {title}
      </Text>
      {subtitle !== '' && lineCount >= 2 && (
        <Text {...textProps}>{joinDetails([subtitle, workLineCount === 0 && workText])}</Text>
      )}
      {workText !== '' && workLineCount > 0 && (
        <Text {...textProps} numberOfLines={workLineCount} style={styles.work}>
          {workText}
        </Text>
      )}
      {hasStateLine && (
        <Text {...textProps} color={foreground}>
          {state.label}
        </Text>
      )}
    </>
  );
}

interface Props {
  description: BookingDescription;
  placement: Placement;
  scrollY: SharedValue<number>;
  hasHandle: boolean;
}

/** Fills its parent. The text stays visible while the top of the card is scrolled out of view. */
export function BookingCard({ description, placement, scrollY, hasHandle }: Props): ReactNode {
  const colors = useThemeColors();
  const { foreground } = TONE_COLORS[description.state.tone];
  const top = placement.start * MINUTE_HEIGHT;
  const contentHeight = (placement.end - placement.start) * MINUTE_HEIGHT - VERTICAL_INSETS;
  const lineCount = Math.floor(contentHeight / LINE_HEIGHT);

  const textHeight = useSharedValue(contentHeight);
  const stickyStyle = useAnimatedStyle(() => {
    const maxOffset = Math.max(0, contentHeight - textHeight.get());
    return { transform: [{ translateY: clampValue(scrollY.get() - top, 0, maxOffset) }] };
  });

  return (
    <View
      style={[
        styles.card,
        lineCount < 2 && styles.singleLineCard,
        getBlockStyle(description, colors),
      ]}
    >
      <Animated.View
        style={stickyStyle}
        onLayout={({ nativeEvent }) => textHeight.set(nativeEvent.layout.height)}
      >
        <CardText description={description} lineCount={lineCount} />
      </Animated.View>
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
  },
  singleLineCard: { justifyContent: 'center', paddingTop: 0, borderRadius: 6 },
  title: { fontWeight: '700' },
  work: { fontWeight: '400' },
  handle: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    width: 22,
    height: 3,
    borderRadius: 2,
    opacity: 0.35,
  },
});
