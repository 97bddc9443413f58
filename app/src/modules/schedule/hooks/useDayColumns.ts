import { getInstant, type LocalDate } from '@domkrat/core/common/localTime';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useCurrentEmployee } from '../../../sync/useCache';
import { DEFAULT_DURATION_MINUTES } from '../model/bookingFormValues';
import { buildBayColumns, buildMechanicColumns, type DayColumn } from '../model/dayLayout';
import type { Placement } from '../model/dragGeometry';
import { useMoveBooking } from './useMoveBooking';
import type { CachedSchedule } from './useSchedule';

export type DayViewKind = 'own' | 'mechanics' | 'bays';

interface DayColumns {
  columns: DayColumn[];
  /** The booking whose move awaits the server's response. */
  pendingBookingId: string | undefined;
  /** Opens the booking form at `start`, in minutes after midnight. */
  createBooking: (column: DayColumn, start: number) => void;
  dropBooking: (booking: Booking, placement: Placement) => void;
}

export function useDayColumns(
  kind: DayViewKind,
  schedule: CachedSchedule,
  date: LocalDate,
): DayColumns {
  const navigation = useNavigation();
  const employee = useCurrentEmployee();
  const { moveBooking, pendingBooking } = useMoveBooking();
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

  return { columns, pendingBookingId: pendingBooking?.id, createBooking, dropBooking };
}
