import { compareByStart } from '@domkrat/core/schedule/bookings';
import { getJobId, hasNewTime, isChangeApplied, type JobChange } from '@domkrat/core/schedule/jobs';
import { planReassignment } from '@domkrat/core/schedule/planReassignment';
import { MAX_JOB_CHANGE_COUNT, type Booking } from '@domkrat/core/schedule/schemas';
import { compact, differenceBy, unionBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useNow } from '../../../common/useNow';
import { useBookingDescriber } from './useBookingDescriber';
import { useReschedule } from './useReschedule';
import { useSchedule } from './useSchedule';
import { useUnstaffedBookings } from './useUnstaffedBookings';

export interface ReassignmentRow {
  /** The job's id. */
  id: string;
  /** The unstaffed booking as it was before the move. */
  booking: Booking;
  /** Undefined when no mechanic has time for it. */
  change: JobChange | undefined;
  isMoved: boolean;
}

interface Reassignment {
  /** A moved job keeps its row, so that the next one does not slide under the finger. */
  rows: ReassignmentRow[];
  unstaffedCount: number;
  movableRows: ReassignmentRow[];
  /** The saved changes that clients have to be told. */
  changesToReport: JobChange[];
  moveRows: (rows: ReassignmentRow[]) => Promise<void>;
  isSending: boolean;
}

export function useReassignment(): Reassignment {
  const schedule = useSchedule();
  const bookings = useUnstaffedBookings();
  const now = useNow();
  const describeBooking = useBookingDescriber();
  const { applyChanges, isSending } = useReschedule({ requiresWorkingHours: true });
  const [sentRows, setSentRows] = useState<ReassignmentRow[]>([]);

  const pendingRows = useMemo(() => {
    const listedBookings = bookings.slice(0, MAX_JOB_CHANGE_COUNT);
    const changes = planReassignment(schedule, listedBookings, now);

    return listedBookings.map((booking) => {
      const id = getJobId(booking);
      return {
        id,
        booking,
        change: changes.find(({ booking_id }) => booking_id === id),
        isMoved: false,
      };
    });
  }, [schedule, bookings, now]);

  // A failed or undone move returns to `pendingRows`.
  const movedRows = differenceBy(sentRows, pendingRows, ({ id }) => id)
    .filter(({ change }) => change && isChangeApplied(schedule.bookings, change))
    .map((row) => ({ ...row, isMoved: true }));

  async function moveRows(rows: ReassignmentRow[]): Promise<void> {
    const [row, secondRow] = rows;
    const message =
      row && !secondRow
        ? `${describeBooking(row.booking).clientName}: запись перенесена`
        : `Перенесено записей: ${rows.length}`;

    setSentRows((currentRows) => unionBy(rows, currentRows, ({ id }) => id));
    await applyChanges(compact(rows.map(({ change }) => change)), message);
  }

  return {
    rows: [...pendingRows, ...movedRows].sort(
      (first, second) =>
        compareByStart(first.booking, second.booking) || first.id.localeCompare(second.id),
    ),
    unstaffedCount: bookings.length,
    movableRows: pendingRows.filter(({ change }) => change),
    changesToReport: compact(movedRows.map(({ change }) => change)).filter(hasNewTime),
    moveRows,
    isSending,
  };
}
