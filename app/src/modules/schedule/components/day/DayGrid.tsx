import type { LocalDate } from '@domkrat/core/common/localTime';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStylesHook } from '../../../../theme';
import { useGridSurface } from '../../hooks/useGridSurface';
import { getFirstVisibleMinutes, type DayColumn } from '../../model/dayLayout';
import {
  GRID_HEIGHT,
  MINUTE_HEIGHT,
  TIME_AXIS_WIDTH,
  type Placement,
} from '../../model/dragGeometry';
import { BookingBlocks } from './BookingBlocks';
import { ColumnBackground } from './ColumnBackground';
import { COLUMN_HEADER_HEIGHT, ColumnHeaders } from './ColumnHeaders';
import { EmptyDayHint } from './EmptyDayHint';
import { HourLines, NowLine, TimeAxis } from './TimeAxis';

/** The column and the time, in minutes after midnight, that the grid scrolls to. */
export interface GridFocus {
  mechanicId?: string;
  minutes?: number;
}

interface Props {
  date: LocalDate;
  columns: DayColumn[];
  focus: GridFocus;
  /** Null on any day but today. */
  nowMinutes: number | null;
  pendingBookingId: string | undefined;
  onPressBooking: (booking: Booking) => void;
  onPressCell?: (column: DayColumn, start: number) => void;
  onDropBooking?: (booking: Booking, placement: Placement) => void;
}

function MeasuredGrid({
  size,
  date,
  columns,
  focus,
  nowMinutes,
  pendingBookingId,
  onPressBooking,
  onPressCell,
  onDropBooking,
}: Props & { size: LayoutRectangle }): ReactNode {
  const styles = useStyles();
  const viewportHeight = size.height - COLUMN_HEADER_HEIGHT;
  const surface = useGridSurface(columns.length, size.width - TIME_AXIS_WIDTH, viewportHeight);
  const { metrics, horizontalRef, verticalRef } = surface;
  const [hasContentSize, setHasContentSize] = useState(false);
  const isEmptyWorkingDay =
    columns.some(({ workingRange }) => workingRange !== null) &&
    columns.every(({ blocks }) => blocks.length === 0);

  const scrollToOpeningTime = useEffectEvent(() => {
    const minutes = getFirstVisibleMinutes(
      columns,
      focus.minutes ?? nowMinutes,
      viewportHeight / MINUTE_HEIGHT,
    );
    verticalRef.current?.scrollTo({ y: minutes * MINUTE_HEIGHT, animated: false });
  });
  useEffect(() => scrollToOpeningTime(), [date, focus.minutes, hasContentSize]);

  const scrollToFocusedColumn = useEffectEvent(() => {
    const columnIndex = columns.findIndex(({ key }) => key === focus.mechanicId);
    if (columnIndex >= 0) {
      horizontalRef.current?.scrollTo({ x: columnIndex * metrics.columnWidth, animated: false });
    }
  });
  useEffect(() => scrollToFocusedColumn(), [focus.mechanicId, hasContentSize]);

  return (
    <>
      <ColumnHeaders columns={columns} surface={surface} />
      <Animated.ScrollView
        ref={verticalRef}
        scrollEventThrottle={16}
        onContentSizeChange={() => setHasContentSize(true)}
      >
        <View style={styles.row}>
          <TimeAxis nowMinutes={nowMinutes} />
          <Animated.ScrollView
            ref={horizontalRef}
            horizontal
            bounces={false}
            scrollEventThrottle={16}
            showsHorizontalScrollIndicator={false}
          >
            <View style={styles.row}>
              {columns.map((column) => (
                <ColumnBackground
                  key={column.key}
                  column={column}
                  width={metrics.columnWidth}
                  onPressCell={onPressCell}
                />
              ))}
              <HourLines />
              <NowLine nowMinutes={nowMinutes}>
                <BookingBlocks
                  columns={columns}
                  surface={surface}
                  pendingBookingId={pendingBookingId}
                  onPress={onPressBooking}
                  onDrop={onDropBooking}
                />
              </NowLine>
            </View>
          </Animated.ScrollView>
        </View>
      </Animated.ScrollView>
      {isEmptyWorkingDay && <EmptyDayHint canBook={!!onPressCell} />}
    </>
  );
}

export function DayGrid(props: Props): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<LayoutRectangle | null>(null);

  // A screen that is covered by another one can report a size of zero.
  function updateSize(layout: LayoutRectangle): void {
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => updateSize(nativeEvent.layout)}>
      {size && <MeasuredGrid {...props} size={size} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flex: 1, backgroundColor: colors.surface },
  row: { flexDirection: 'row', height: GRID_HEIGHT },
}));
