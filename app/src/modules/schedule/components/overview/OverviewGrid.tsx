import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CORNER_RADII, createStylesHook, SCREEN_PADDING } from '../../../../theme';
import { PressableView, Text } from '../../../../ui';
import { useBookingDescriber } from '../../hooks/useBookingDescriber';
import type { DayColumn } from '../../model/dayLayout';
import { buildOverviewLayout, type OverviewRow } from '../../model/overviewLayout';
import { HIGH_WORKLOAD_PERCENT } from '../../model/scheduleLabels';
import { OverviewTrack, type OverviewHandlers } from './OverviewTrack';

const NAME_WIDTH = 64;
const ROW_HEIGHT = 46;
const AXIS_HEIGHT = 24;
const RIGHT_PADDING = 4;
const BORDER_WIDTH = 1;
const MAX_FONT_SCALE = 1.2;

interface Props extends OverviewHandlers {
  columns: DayColumn[];
  /** Null on any day but today. */
  nowMinutes: number | null;
}

/** Every mechanic's whole day, without horizontal scrolling. */
export function OverviewGrid({ columns, nowMinutes, ...handlers }: Props): ReactNode {
  const styles = useStyles();
  const describeBooking = useBookingDescriber();
  const trackWidth =
    useWindowDimensions().width - 2 * (SCREEN_PADDING + BORDER_WIDTH) - NAME_WIDTH - RIGHT_PADDING;
  const { hours, rows, nowLeft } = useMemo(
    () => buildOverviewLayout(columns, trackWidth, nowMinutes),
    [columns, trackWidth, nowMinutes],
  );

  function renderRow(row: OverviewRow): ReactNode {
    const { key, title, workingRange, workloadPercent } = row.column;

    return (
      <View key={key} style={styles.row}>
        <PressableView
          aria-label={`День механика: ${title}, загрузка ${workloadPercent}%`}
          onPress={() => handlers.onOpenDay(key)}
          style={styles.name}
        >
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          <Text
            variant="footnote"
            color={workloadPercent >= HIGH_WORKLOAD_PERCENT ? 'warning' : 'secondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {workingRange ? `${workloadPercent}%` : '—'}
          </Text>
        </PressableView>
        <OverviewTrack row={row} describeBooking={describeBooking} {...handlers} />
      </View>
    );
  }

  return (
    <View style={styles.card}>
      <View style={styles.axis}>
        {hours.map(({ hour, left }) => (
          <Text
            key={hour}
            variant="footnote"
            color="secondary"
            align="center"
            allowFontScaling={false}
            style={[styles.hourLabel, { left }]}
          >
            {hour}
          </Text>
        ))}
      </View>
      {hours.map(({ hour, left }) => (
        <View key={hour} style={[styles.line, { left }]} />
      ))}
      {rows.map(renderRow)}
      {nowLeft !== null && <View style={[styles.line, styles.nowLine, { left: nowLeft }]} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADII.card,
    backgroundColor: colors.surface,
  },
  axis: { height: AXIS_HEIGHT, justifyContent: 'center', marginLeft: NAME_WIDTH },
  hourLabel: { position: 'absolute', width: 20, marginLeft: -10 },
  row: {
    flexDirection: 'row',
    height: ROW_HEIGHT,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  name: { width: NAME_WIDTH, justifyContent: 'center', paddingLeft: 8, paddingRight: 2 },
  line: {
    position: 'absolute',
    top: AXIS_HEIGHT,
    bottom: 0,
    width: StyleSheet.hairlineWidth,
    marginLeft: NAME_WIDTH,
    opacity: 0.6,
    backgroundColor: colors.inset,
    pointerEvents: 'none',
  },
  nowLine: { width: 2, opacity: 0.8, backgroundColor: colors.error },
}));
