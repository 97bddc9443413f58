import { getInstant, type LocalDate } from '@domkrat/core/common/localTime';
import { buildJobChange, listJobParts } from '@domkrat/core/schedule/jobs';
import type { Booking, Slot } from '@domkrat/core/schedule/schemas';
import { planMove } from '@domkrat/core/schedule/spreadJob';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { showToast } from '../../../stores/toastStore';
import { useCurrentEmployee } from '../../../sync/useCache';
import { DEFAULT_DURATION_MINUTES } from '../model/bookingFormValues';
import { buildBayColumns, buildMechanicColumns, type DayColumn } from '../model/dayLayout';
import type { Placement } from '../model/dragGeometry';
import { NO_FREE_TIME_MESSAGE } from '../model/scheduleLabels';
import { useBookingDescriber } from './useBookingDescriber';
import { useReschedule } from './useReschedule';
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
  const describeBooking = useBookingDescriber();
  const { applyChanges } = useReschedule();
  const [pendingBooking, setPendingBooking] = useState<Booking | null>(null);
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

  function createBooking(column: DayColumn, start: number): void {
    const { title, dayOffLabel, assignment, blocks, workingRange } = column;
    if (!workingRange) {
      showToast(
        'warning',
        `${title}: ${dayOffLabel.toLowerCase()}`,
        'Выберите другого механика или день.',
      );
      return;
    }

    const gapEnd = blocks.find((block) => block.start > start)?.start ?? workingRange?.end;

    navigation.navigate('BookingForm', {
      mechanicId: assignment.mechanic_id,
      bayId: assignment.bay_id === null ? '' : assignment.bay_id,
      start: convertToInstant(start),
      end: convertToInstant(Math.min(start + DEFAULT_DURATION_MINUTES, gapEnd ?? Infinity)),
    });
  }

  async function moveBooking(booking: Booking, slot: Slot): Promise<void> {
    if (pendingBooking) {
      showToast('warning', 'Предыдущий перенос ещё сохраняется', 'Подождите и повторите.');
      return;
    }

    const parts = listJobParts(schedule.bookings, booking);
    const slots = planMove(schedule, parts, booking, slot);
    if (!slots) {
      showToast('warning', NO_FREE_TIME_MESSAGE);
      return;
    }

    setPendingBooking({ ...booking, ...slot });
    await applyChanges(
      [buildJobChange(parts, booking, slots)],
      `${describeBooking(booking).clientName}: запись изменена`,
    );
    setPendingBooking(null);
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
