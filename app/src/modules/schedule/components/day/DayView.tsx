import {
  getInstant,
  getLocalDate,
  getLocalMinutes,
  type LocalDate,
} from '@domkrat/core/common/localTime';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useNow } from '../../../../common/useNow';
import { useCurrentEmployee, useHasPermission } from '../../../../sync/useCache';
import { useMoveBooking } from '../../hooks/useMoveBooking';
import type { CachedSchedule } from '../../hooks/useSchedule';
import { DEFAULT_DURATION_MINUTES } from '../../model/bookingFormValues';
import { buildBayColumns, buildMechanicColumns, type DayColumn } from '../../model/dayLayout';
import type { Placement } from '../../model/dragGeometry';
import { BookingSheet } from '../BookingSheet';
import { DayGrid } from './DayGrid';

export type DayViewKind = 'own' | 'mechanics' | 'bays';

interface Props {
  kind: DayViewKind;
  schedule: CachedSchedule;
  date: LocalDate;
  /** The grid scrolls to this mechanic's column. */
  focusedMechanicId: string | undefined;
}

export function DayView({ kind, schedule, date, focusedMechanicId }: Props): ReactNode {
  const navigation = useNavigation();
  const employee = useCurrentEmployee();
  const canEdit = useHasPermission('schedule.edit');
  const now = useNow();
  const { moveBooking, pendingBooking } = useMoveBooking();
  const [openedBooking, setOpenedBooking] = useState<Booking | null>(null);
  const { timeZone } = schedule;

  const columns = useMemo(() => {
    const bookings = pendingBooking
      ? schedule.bookings.map((row) => (row.id === pendingBooking.id ? pendingBooking : row))
      : schedule.bookings;
    const mechanics = kind === 'own' ? [employee] : schedule.mechanics;

    return kind === 'bays'
      ? buildBayColumns({ ...schedule, bookings }, mechanics, schedule.bays, date)
      : buildMechanicColumns({ ...schedule, bookings }, mechanics, date);
  }, [kind, schedule, date, employee, pendingBooking]);

  function convertToInstant(minutes: number): string {
    return getInstant(date, minutes, timeZone).toISOString();
  }

  function createBooking({ assignment, blocks, workingRange }: DayColumn, start: number): void {
    const gapEnd = blocks.find((block) => block.start > start)?.start ?? workingRange?.end;

    navigation.navigate('BookingForm', {
      mechanicId: assignment.mechanic_id,
      bayId: assignment.bay_id ?? undefined,
      start: convertToInstant(start),
      end: convertToInstant(Math.min(start + DEFAULT_DURATION_MINUTES, gapEnd ?? Infinity)),
    });
  }

  function dropBooking(booking: Booking, { columnIndex, start, end }: Placement): void {
    void moveBooking(booking, {
      mechanic_id: booking.mechanic_id,
      bay_id: booking.bay_id,
      ...columns[columnIndex]?.assignment,
      start: convertToInstant(start),
      end: convertToInstant(end),
    });
  }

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
        pendingBookingId={pendingBooking?.id}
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
