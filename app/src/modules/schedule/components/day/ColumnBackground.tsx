import { formatTimeOfDay } from '@domkrat/core/common/dateFormat';
import { FULL_DAY, subtractIntervals } from '@domkrat/core/schedule/intervals';
import type { TimeRange } from '@domkrat/core/schedule/schemas';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../../../theme';
import { Text } from '../../../../ui';
import { listFreeCells, type DayColumn } from '../../model/dayLayout';
import { HOUR_HEIGHT, MINUTE_HEIGHT } from '../../model/dragGeometry';

/** A day off repeats its label at these hours, so that one is always in the viewport. */
const DAY_OFF_LABEL_HOURS = range(1, 24, 4);

function getVerticalFrame({ start, end }: TimeRange): { top: number; height: number } {
  return { top: start * MINUTE_HEIGHT, height: (end - start) * MINUTE_HEIGHT };
}

/** Each label is centred in the hour that begins at `start`. */
function listLabels({ workingRange, dayOffLabel }: DayColumn): { start: number; text: string }[] {
  if (!workingRange) {
    return DAY_OFF_LABEL_HOURS.map((hour) => ({ start: hour * 60, text: dayOffLabel }));
  }

  return [
    { start: workingRange.start - 60, text: `с ${formatTimeOfDay(workingRange.start)}` },
    { start: workingRange.end, text: `до ${formatTimeOfDay(workingRange.end)}` },
  ];
}

interface Props {
  column: DayColumn;
  width: number;
  /** Receives minutes after midnight. Omit it to make the cells inactive. */
  onPressCell?: (column: DayColumn, start: number) => void;
}

/** Shades the non-working time of a column, and makes each free half hour a button. */
export function ColumnBackground({ column, width, onPressCell }: Props): ReactNode {
  const styles = useStyles();
  const offRanges = subtractIntervals(FULL_DAY, column.workingRange ? [column.workingRange] : []);

  return (
    <View style={[styles.column, { width }]}>
      {offRanges.map((offRange) => (
        <View
          key={offRange.start}
          style={[styles.cell, styles.offTime, getVerticalFrame(offRange)]}
        />
      ))}
      {listLabels(column).map(({ start, text }) => (
        <View key={start} style={[styles.cell, styles.label, { top: start * MINUTE_HEIGHT }]}>
          <Text variant="caption" color="secondary" align="center">
            {text}
          </Text>
        </View>
      ))}
      {onPressCell && !column.workingRange && (
        <Pressable
          role="button"
          aria-label={`${column.title}: ${column.dayOffLabel}`}
          onPress={() => onPressCell(column, 0)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {onPressCell &&
        listFreeCells(column).map((cell) => (
          <Pressable
            key={cell.start}
            role="button"
            aria-label={`Записать: ${column.title}, ${formatTimeOfDay(cell.start)}`}
            onPress={() => onPressCell(column, cell.start)}
            style={({ pressed }) => [
              styles.cell,
              getVerticalFrame(cell),
              pressed && styles.pressedCell,
            ]}
          />
        ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: {
    overflow: 'hidden',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.inset,
  },
  cell: { position: 'absolute', left: 0, right: 0 },
  offTime: { backgroundColor: colors.border, opacity: 0.55 },
  label: { height: HOUR_HEIGHT, justifyContent: 'center' },
  pressedCell: { backgroundColor: colors.accentSoft },
}));
