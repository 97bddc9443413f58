import { getLocalDate, getLocalMinutes, type LocalDate } from '@domkrat/core/common/localTime';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useNow } from '../../../../common/useNow';
import { useHasPermission } from '../../../../sync/useCache';
import { useDayColumns, type DayViewKind } from '../../hooks/useDayColumns';
import type { CachedSchedule } from '../../hooks/useSchedule';
import { BookingSheet } from '../BookingSheet';
import { DayGrid } from './DayGrid';

interface Props {
  kind: DayViewKind;
  schedule: CachedSchedule;
  date: LocalDate;
  /** The grid scrolls to this mechanic's column. */
  focusedMechanicId: string | undefined;
}

export function DayView({ kind, schedule, date, focusedMechanicId }: Props): ReactNode {
  const navigation = useNavigation();
  const { columns, pendingBookingId, createBooking, dropBooking } = useDayColumns(
    kind,
    schedule,
    date,
  );
  const canEdit = useHasPermission('schedule.edit');
  const now = useNow();
  const [openedBooking, setOpenedBooking] = useState<Booking | null>(null);
  const { timeZone } = schedule;

  function openBooking(booking: Booking): void {
    if (booking.order_id && !canEdit) {
      navigation.navigate('Order', { orderId: booking.order_id });
    } else {
      setOpenedBooking(booking);
    }
  }

  return (
    <>
      <DayGrid
        key={kind}
        date={date}
        columns={columns}
        focusedColumnKey={focusedMechanicId}
        nowMinutes={getLocalDate(now, timeZone) === date ? getLocalMinutes(now, timeZone) : null}
        pendingBookingId={pendingBookingId}
        onPressBooking={openBooking}
        onPressCell={canEdit ? createBooking : undefined}
        onDropBooking={canEdit ? dropBooking : undefined}
      />
      {openedBooking && (
        <BookingSheet booking={openedBooking} onClose={() => setOpenedBooking(null)} />
      )}
    </>
  );
}
