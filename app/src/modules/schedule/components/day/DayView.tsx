import type { LocalDate } from '@domkrat/core/common/localTime';
import type { Booking } from '@domkrat/core/schedule/schemas';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../../sync/useCache';
import { useDayColumns, type DayViewKind } from '../../hooks/useDayColumns';
import { useNowMinutes } from '../../hooks/useNowMinutes';
import type { CachedSchedule } from '../../hooks/useSchedule';
import { DayGrid, type GridFocus } from './DayGrid';

interface Props {
  kind: DayViewKind;
  schedule: CachedSchedule;
  date: LocalDate;
  focus: GridFocus;
  onPressBooking: (booking: Booking) => void;
}

export function DayView({ kind, schedule, date, focus, onPressBooking }: Props): ReactNode {
  const { columns, pendingBookingId, createBooking, dropBooking } = useDayColumns(
    kind,
    schedule,
    date,
  );
  const canEdit = useHasPermission('schedule.edit');
  const nowMinutes = useNowMinutes(date);

  return (
    <DayGrid
      key={kind}
      date={date}
      columns={columns}
      focus={focus}
      nowMinutes={nowMinutes}
      pendingBookingId={pendingBookingId}
      onPressBooking={onPressBooking}
      onPressCell={canEdit ? createBooking : undefined}
      onDropBooking={canEdit ? dropBooking : undefined}
    />
  );
}
