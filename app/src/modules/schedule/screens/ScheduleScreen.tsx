import { formatDayAndMonth, formatMonth } from '@domkrat/core/common/dateFormat';
import { instantSchema, localDateSchema } from '@domkrat/core/common/fieldSchemas';
import { getLocalDate, getLocalMinutes, type LocalDate } from '@domkrat/core/common/localTime';
import type { Booking, Slot } from '@domkrat/core/schedule/schemas';
import { calculateShopWorkload, getWorkloadPercent } from '@domkrat/core/schedule/workload';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useCurrentEmployee, useHasPermission, useOrganisation } from '../../../sync/useCache';
import {
  Button,
  ChipGroup,
  Column,
  QueryContent,
  Row,
  StackScreen,
  type Option,
} from '../../../ui';
import { BookingSheet } from '../components/BookingSheet';
import type { GridFocus } from '../components/day/DayGrid';
import { DayView } from '../components/day/DayView';
import { NoMechanicsMessage } from '../components/NoMechanicsMessage';
import { OverrunStrip } from '../components/OverrunStrip';
import { OverviewView } from '../components/overview/OverviewView';
import { RequestStrip } from '../components/requests/RequestStrip';
import { ScheduleHeaderActions } from '../components/ScheduleHeaderActions';
import { SlotSearchSheet } from '../components/SlotSearchSheet';
import { UnscheduledOrdersButton } from '../components/UnscheduledOrdersButton';
import { UnstaffedStrip } from '../components/UnstaffedStrip';
import { WeekStrip } from '../components/WeekStrip';
import { WeekView } from '../components/WeekView';
import type { DayViewKind } from '../hooks/useDayColumns';
import { useSchedule, type CachedSchedule } from '../hooks/useSchedule';
import { useWeekSchedule } from '../hooks/useWeekSchedule';
import { DEFAULT_DURATION_MINUTES } from '../model/bookingFormValues';

type ViewKind = DayViewKind | 'overview' | 'week';

/** The day view shows this many mechanics without scrolling. */
const DAY_VIEW_MECHANIC_COUNT = 3;

function listViewOptions(isMechanic: boolean, hasBays: boolean): Option<ViewKind>[] {
  return compact<Option<ViewKind> | false>([
    isMechanic && { value: 'own', label: 'Мой день' },
    { value: 'overview', label: 'Обзор' },
    { value: 'mechanics', label: isMechanic ? 'Все' : 'День' },
    { value: 'week', label: 'Неделя' },
    hasBays && { value: 'bays', label: 'Посты' },
  ]);
}

function formatDaySummary(schedule: CachedSchedule | undefined, date: LocalDate): string {
  const dateText = formatDayAndMonth(date);
  const workload = schedule && calculateShopWorkload(schedule, date);

  return workload?.workingMinutes
    ? `${dateText} · загрузка ${getWorkloadPercent(workload)}%`
    : dateText;
}

function ScheduleContent({
  initialDate,
  initialFocus,
}: {
  initialDate: LocalDate;
  initialFocus: GridFocus;
}): ReactNode {
  const navigation = useNavigation();
  const employee = useCurrentEmployee();
  const canEdit = useHasPermission('schedule.edit');
  const cachedSchedule = useSchedule();
  const { mechanics, bays, timeZone } = cachedSchedule;
  const isMechanic = employee.role === 'mechanic';

  function getInitialView(): ViewKind {
    if (isMechanic && (initialFocus.mechanicId ?? employee.id) === employee.id) return 'own';
    return mechanics.length > DAY_VIEW_MECHANIC_COUNT && !initialFocus.mechanicId
      ? 'overview'
      : 'mechanics';
  }

  const [date, setDate] = useState(initialDate);
  const [selectedView, setSelectedView] = useState(getInitialView);
  const [focus, setFocus] = useState(initialFocus);
  const [openedBooking, setOpenedBooking] = useState<Booking | null>(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const weekQuery = useWeekSchedule(date);

  const view = selectedView === 'bays' && bays.length === 0 ? 'mechanics' : selectedView;
  const canBook = canEdit && mechanics.length > 0;

  function selectDay(day: LocalDate, mechanicId?: string): void {
    setDate(day);
    setFocus({ mechanicId });
    if (view === 'week') setSelectedView('mechanics');
  }

  function openMechanicDay(mechanicId: string, minutes?: number): void {
    setFocus({ mechanicId, minutes });
    setSelectedView('mechanics');
  }

  function openBooking(booking: Booking): void {
    if (booking.order_id && !canEdit) {
      navigation.navigate('Order', { orderId: booking.order_id });
    } else {
      setOpenedBooking(booking);
    }
  }

  function bookSlot({ mechanic_id, bay_id, start, end }: Slot): void {
    setDate(getLocalDate(start, timeZone));
    setFocus({ mechanicId: mechanic_id, minutes: getLocalMinutes(start, timeZone) });
    navigation.navigate('BookingForm', {
      mechanicId: mechanic_id,
      bayId: bay_id ?? '',
      start,
      end,
    });
  }

  const bottomStrips = canBook && (
    <>
      <RequestStrip onOpenRequest={setOpenedBooking} />
      <OverrunStrip />
    </>
  );

  function renderView(schedule: CachedSchedule): ReactNode {
    if (schedule.mechanics.length === 0) {
      return <NoMechanicsMessage />;
    }
    if (view === 'overview') {
      return (
        <OverviewView
          schedule={schedule}
          date={date}
          onPressBooking={openBooking}
          onOpenDay={openMechanicDay}
        >
          {bottomStrips}
          {canBook && <UnscheduledOrdersButton date={date} variant="strip" />}
        </OverviewView>
      );
    }

    return (
      <>
        <Column fill>
          {view === 'week' ? (
            <WeekView schedule={schedule} date={date} onOpenDay={selectDay} />
          ) : (
            <DayView
              kind={view}
              schedule={schedule}
              date={date}
              focus={focus}
              onPressBooking={openBooking}
            />
          )}
          {canBook && <UnscheduledOrdersButton date={date} variant="floating" />}
        </Column>
        {bottomStrips}
      </>
    );
  }

  const footer = canBook && (
    <Row>
      <Button fill label="Найти время" variant="outlined" onPress={() => setIsSearchOpen(true)} />
      <Button
        fill
        label="+ Запись"
        accessibilityLabel="Новая запись"
        onPress={() => navigation.navigate('BookingForm', { date })}
      />
    </Row>
  );

  return (
    <StackScreen
      title="Расписание"
      subtitle={view === 'week' ? formatMonth(date) : formatDaySummary(weekQuery.data, date)}
      actions={<ScheduleHeaderActions date={date} onChangeDate={setDate} />}
      footer={footer}
    >
      <ChipGroup
        options={listViewOptions(isMechanic, bays.length > 0)}
        value={view}
        onChange={setSelectedView}
      />
      <WeekStrip
        date={date}
        isDateHighlighted={view !== 'week'}
        onSelectDay={selectDay}
        onChangeWeek={setDate}
      />
      {canEdit && <UnstaffedStrip />}
      <QueryContent query={weekQuery}>{renderView}</QueryContent>
      {openedBooking && (
        <BookingSheet booking={openedBooking} onClose={() => setOpenedBooking(null)} />
      )}
      {isSearchOpen && (
        <SlotSearchSheet
          schedule={cachedSchedule}
          initialFilter={{ durationMinutes: DEFAULT_DURATION_MINUTES, date }}
          onSelect={bookSlot}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </StackScreen>
  );
}

export function ScheduleScreen(): ReactNode {
  const today = useToday();
  const timeZone = useOrganisation().time_zone;
  const params = useRouteParams('Schedule');
  const start = instantSchema.safeParse(params?.start).data;
  const linkedDate = start
    ? getLocalDate(start, timeZone)
    : localDateSchema.safeParse(params?.date).data;
  const focus = {
    mechanicId: params?.mechanicId,
    minutes: start ? getLocalMinutes(start, timeZone) : undefined,
  };

  return (
    <ScheduleContent
      key={start ?? linkedDate}
      initialDate={linkedDate ?? today}
      initialFocus={focus}
    />
  );
}
