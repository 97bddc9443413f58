import { formatDayAndMonth } from '@domkrat/core/common/dateFormat';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { getOverlapLength, parseInterval, type Interval } from '@domkrat/core/schedule/intervals';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { getWorkloadPercent } from '@domkrat/core/schedule/workload';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADII, createStylesHook, useThemeColors } from '../../../theme';
import { Card, PressableView, Row, Text, VirtualList } from '../../../ui';
import type { CachedSchedule } from '../hooks/useSchedule';
import { formatBookingCount, HIGH_WORKLOAD_PERCENT } from '../model/scheduleLabels';
import { buildWeekRows, type WeekCell, type WeekRow } from '../model/weekLayout';

const TRACK_HEIGHT = 72;
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 2;

/** A booking outside `interval` becomes a thin segment at the nearest edge. */
function getSegmentFrame(booking: Booking, interval: Interval): { top: number; height: number } {
  const scale = TRACK_HEIGHT / (interval.end - interval.start);
  const bookingInterval = parseInterval(booking);
  const top = Math.max(0, bookingInterval.start - interval.start) * scale;
  const height = getOverlapLength(interval, bookingInterval) * scale - SEGMENT_GAP;

  return {
    top: Math.min(top, TRACK_HEIGHT - MIN_SEGMENT_HEIGHT),
    height: Math.max(height, MIN_SEGMENT_HEIGHT),
  };
}

interface DayCellProps {
  mechanicName: string;
  cell: WeekCell;
  onPress: () => void;
}

function DayCell({ mechanicName, cell, onPress }: DayCellProps): ReactNode {
  const styles = useStyles();
  const { date, bookings, interval, workload, dayOffLabel } = cell;
  const percent = getWorkloadPercent(workload);
  const backgroundColor = useThemeColors()[percent >= HIGH_WORKLOAD_PERCENT ? 'warning' : 'accent'];
  const labelParts = [
    mechanicName,
    formatDayAndMonth(date),
    formatBookingCount(bookings.length),
    dayOffLabel ?? `загрузка ${percent}%`,
  ];

  return (
    <PressableView aria-label={labelParts.join(', ')} onPress={onPress} style={styles.cell}>
      <View style={[styles.track, dayOffLabel ? styles.dayOffTrack : styles.workingTrack]}>
        {bookings.map((booking) => (
          <View
            key={booking.id}
            style={[styles.segment, getSegmentFrame(booking, interval), { backgroundColor }]}
          />
        ))}
      </View>
      <Text
        variant="footnote"
        color={percent > 0 ? 'text' : 'secondary'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {dayOffLabel ? `${dayOffLabel.slice(0, 3).toLowerCase()}.` : `${percent}%`}
      </Text>
    </PressableView>
  );
}

interface Props {
  schedule: CachedSchedule;
  date: LocalDate;
  onOpenDay: (date: LocalDate, mechanicId: string) => void;
}

export function WeekView({ schedule, date, onOpenDay }: Props): ReactNode {
  const rows = useMemo(() => buildWeekRows(schedule, schedule.mechanics, date), [schedule, date]);

  function renderRow({ id, name, cells, jobCount, workload }: WeekRow): ReactElement {
    return (
      <Card gap={10}>
        <Row>
          <Text fill variant="rowTitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="detail" color="secondary">
            {jobCount > 0
              ? `${formatBookingCount(jobCount)} · ${getWorkloadPercent(workload)}%`
              : 'Нет записей'}
          </Text>
        </Row>
        <Row gap={0}>
          {cells.map((cell) => (
            <DayCell
              key={cell.date}
              mechanicName={name}
              cell={cell}
              onPress={() => onOpenDay(cell.date, id)}
            />
          ))}
        </Row>
      </Card>
    );
  }

  return <VirtualList rows={rows} renderRow={renderRow} emptyState={null} />;
}

const useStyles = createStylesHook((colors) => ({
  cell: { flex: 1, gap: 4 },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: 3,
    overflow: 'hidden',
    borderRadius: CORNER_RADII.badge,
  },
  workingTrack: { backgroundColor: colors.brandTint },
  dayOffTrack: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
  segment: { position: 'absolute', left: 0, right: 0, borderRadius: 2 },
}));
