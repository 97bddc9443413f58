import { formatMonth } from '@domkrat/core/common/dateFormat';
import { localDateSchema } from '@domkrat/core/common/fieldSchemas';
import { getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import type { Slot } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useCurrentEmployee, useHasPermission } from '../../../sync/useCache';
import { SCREEN_PADDING } from '../../../theme';
import {
  Button,
  ChipGroup,
  FloatingButton,
  QueryContent,
  Row,
  StackScreen,
  type Option,
} from '../../../ui';
import { DayView } from '../components/day/DayView';
import { NoMechanicsMessage } from '../components/NoMechanicsMessage';
import { ScheduleHeaderActions } from '../components/ScheduleHeaderActions';
import { SlotSearchSheet } from '../components/SlotSearchSheet';
import { UnscheduledOrdersButton } from '../components/UnscheduledOrdersButton';
import { WeekStrip } from '../components/WeekStrip';
import { WeekView } from '../components/WeekView';
import type { DayViewKind } from '../hooks/useDayColumns';
import { useSchedule, type CachedSchedule } from '../hooks/useSchedule';
import { useWeekSchedule } from '../hooks/useWeekSchedule';
import { DEFAULT_DURATION_MINUTES } from '../model/bookingFormValues';

type ViewKind = DayViewKind | 'week';

function listViewOptions(isMechanic: boolean, hasBays: boolean): Option<ViewKind>[] {
  return compact<Option<ViewKind> | false>([
    isMechanic && { value: 'own', label: 'Мой день' },
    { value: 'mechanics', label: isMechanic ? 'Все' : 'День' },
    { value: 'week', label: 'Неделя' },
    hasBays && { value: 'bays', label: 'Посты' },
  ]);
}

function ScheduleContent({ initialDate }: { initialDate: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const isMechanic = useCurrentEmployee().role === 'mechanic';
  const canEdit = useHasPermission('schedule.edit');
  const { mechanics, bays, timeZone } = useSchedule();
  const [date, setDate] = useState(initialDate);
  const [selectedView, setSelectedView] = useState<ViewKind>(isMechanic ? 'own' : 'mechanics');
  const [focusedMechanicId, setFocusedMechanicId] = useState<string>();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const weekQuery = useWeekSchedule(date);

  const view = selectedView === 'bays' && bays.length === 0 ? 'mechanics' : selectedView;
  const canBook = canEdit && mechanics.length > 0;

  function openDay(day: LocalDate, mechanicId?: string): void {
    setDate(day);
    setFocusedMechanicId(mechanicId);
    if (view === 'week') setSelectedView('mechanics');
  }

  function bookSlot({ mechanic_id, bay_id, start, end }: Slot): void {
    setDate(getLocalDate(start, timeZone));
    setFocusedMechanicId(mechanic_id);
    navigation.navigate('BookingForm', {
      mechanicId: mechanic_id,
      bayId: bay_id ?? undefined,
      start,
      end,
    });
  }

  function renderView(schedule: CachedSchedule): ReactNode {
    if (schedule.mechanics.length === 0) {
      return <NoMechanicsMessage />;
    }

    return view === 'week' ? (
      <WeekView schedule={schedule} date={date} onOpenDay={openDay} />
    ) : (
      <DayView kind={view} schedule={schedule} date={date} focusedMechanicId={focusedMechanicId} />
    );
  }

  return (
    <StackScreen
      title="Расписание"
      subtitle={formatMonth(date)}
      actions={<ScheduleHeaderActions date={date} onChangeDate={setDate} />}
    >
      <Row wrap gap={0} justify="space-between" style={styles.toolbar}>
        <ChipGroup
          layout="wrap"
          options={listViewOptions(isMechanic, bays.length > 0)}
          value={view}
          onChange={setSelectedView}
        />
        {canBook && (
          <Button
            label="Найти время"
            variant="text"
            size="small"
            onPress={() => setIsSearchOpen(true)}
          />
        )}
      </Row>
      <WeekStrip
        date={date}
        isDateHighlighted={view !== 'week'}
        onSelectDay={openDay}
        onChangeWeek={setDate}
      />
      <QueryContent query={weekQuery}>{renderView}</QueryContent>
      {canBook && (
        <>
          <UnscheduledOrdersButton date={date} />
          <FloatingButton
            label="Запись"
            accessibilityLabel="Новая запись"
            onPress={() => navigation.navigate('BookingForm', { date })}
          />
        </>
      )}
      {isSearchOpen && (
        <SlotSearchSheet
          initialDurationMinutes={DEFAULT_DURATION_MINUTES}
          initialDate={date}
          onSelect={bookSlot}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </StackScreen>
  );
}

export function ScheduleScreen(): ReactNode {
  const today = useToday();
  const linkedDate = localDateSchema.safeParse(useRouteParams('Schedule')?.date).data;

  return <ScheduleContent key={linkedDate} initialDate={linkedDate ?? today} />;
}

const styles = StyleSheet.create({
  toolbar: { minHeight: 48, alignContent: 'center', paddingHorizontal: SCREEN_PADDING },
});
