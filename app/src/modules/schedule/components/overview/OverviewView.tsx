import type { LocalDate } from '@domkrat/core/common/localTime';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useHasPermission } from '../../../../sync/useCache';
import { SCREEN_PADDING } from '../../../../theme';
import { useRefreshControl } from '../../../../ui/useRefreshControl';
import { useDayColumns } from '../../hooks/useDayColumns';
import { useNowMinutes } from '../../hooks/useNowMinutes';
import type { CachedSchedule } from '../../hooks/useSchedule';
import { OverviewGrid } from './OverviewGrid';
import type { OverviewHandlers } from './OverviewTrack';

interface Props extends Omit<OverviewHandlers, 'onPressCell'> {
  schedule: CachedSchedule;
  date: LocalDate;
  /** Scrolls with the grid, below it. */
  children: ReactNode;
}

export function OverviewView({ schedule, date, children, ...handlers }: Props): ReactNode {
  const { columns, createBooking } = useDayColumns('mechanics', schedule, date);
  const canEdit = useHasPermission('schedule.edit');
  const nowMinutes = useNowMinutes(date);
  const refreshControl = useRefreshControl();

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <View style={styles.grid}>
        <OverviewGrid
          columns={columns}
          nowMinutes={nowMinutes}
          onPressCell={canEdit ? createBooking : undefined}
          {...handlers}
        />
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 8 },
  grid: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
});
