import { formatTimeOfDay } from '@domkrat/core/common/dateFormat';
import type { Booking } from '@domkrat/core/schedule/schemas';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CORNER_RADII, createStylesHook, TONE_COLORS, useThemeColors } from '../../../../theme';
import { PressableView, Text } from '../../../../ui';
import { formatBlockDescription, formatBlockLabel } from '../../model/blockLabels';
import type { DayColumn } from '../../model/dayLayout';
import type { BookingDescription } from '../../model/describeBooking';
import type { OverviewRow } from '../../model/overviewLayout';
import { getBlockStyle } from '../blockStyle';

/** A narrower block opens the mechanic's day, where it has the full touch size. */
const MIN_BLOCK_TOUCH_WIDTH = 24;
const LABEL_INSETS = 4;
const CHARACTER_WIDTH = 6.4;

export interface OverviewHandlers {
  onPressBooking: (booking: Booking) => void;
  /** `minutes` is the time that the day scrolls to. */
  onOpenDay: (mechanicId: string, minutes?: number) => void;
  /** Omit it to make the free time inactive. */
  onPressCell?: (column: DayColumn, start: number) => void;
}

interface Props extends OverviewHandlers {
  row: OverviewRow;
  describeBooking: (booking: Booking) => BookingDescription;
}

/** One mechanic's day from left to right. */
export function OverviewTrack({
  row,
  describeBooking,
  onPressBooking,
  onOpenDay,
  onPressCell,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const { column, blocks, cells, offFrames, dayOffLabelFrame } = row;

  function renderBlock({ block, frame }: OverviewRow['blocks'][number]): ReactNode {
    const { booking } = block;
    const description = describeBooking(booking);
    const maxLength = Math.floor((frame.width - LABEL_INSETS) / CHARACTER_WIDTH);

    return (
      <PressableView
        key={booking.id}
        aria-label={formatBlockDescription(column.title, block, description)}
        onPress={() =>
          frame.width < MIN_BLOCK_TOUCH_WIDTH
            ? onOpenDay(column.key, block.start)
            : onPressBooking(booking)
        }
        style={[styles.target, frame]}
      >
        <View
          style={[
            styles.block,
            getBlockStyle(description, colors),
            maxLength > 6 && styles.wideBlock,
          ]}
        >
          <Text
            variant="footnote"
            color={TONE_COLORS[description.state.tone].foreground}
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.blockLabel}
          >
            {formatBlockLabel(description, maxLength)}
          </Text>
        </View>
      </PressableView>
    );
  }

  return (
    <View style={styles.track}>
      {offFrames.map((frame) => (
        <View key={frame.left} style={[styles.offTime, frame]} />
      ))}
      {dayOffLabelFrame && (
        <Pressable
          role="button"
          aria-label={`${column.title}: ${column.dayOffLabel}`}
          disabled={!onPressCell}
          onPress={() => onPressCell?.(column, 0)}
          style={[styles.target, styles.dayOffLabel, dayOffLabelFrame]}
        >
          <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {column.dayOffLabel}
          </Text>
        </Pressable>
      )}
      {onPressCell &&
        cells.map(({ start, frame }) => (
          <Pressable
            key={start}
            role="button"
            aria-label={`Записать: ${column.title}, ${formatTimeOfDay(start)}`}
            onPress={() => onPressCell(column, start)}
            style={({ pressed }) => [styles.target, frame, pressed && styles.pressedCell]}
          />
        ))}
      {blocks.map(renderBlock)}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flex: 1 },
  target: { position: 'absolute', top: 0, bottom: 0 },
  pressedCell: { backgroundColor: colors.accentSoft },
  offTime: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    borderRadius: CORNER_RADII.badge,
    backgroundColor: colors.inset,
  },
  dayOffLabel: { justifyContent: 'center', paddingLeft: 6 },
  block: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    marginVertical: 4,
    marginRight: 1,
    paddingLeft: 1,
    borderRadius: CORNER_RADII.badge,
  },
  wideBlock: { paddingLeft: 3 },
  // The extra width clips a slightly longer label instead of ending it with an ellipsis.
  blockLabel: { marginRight: -16 },
}));
