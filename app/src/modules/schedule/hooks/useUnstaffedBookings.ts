import type { Booking } from '@domkrat/core/schedule/schemas';
import type { WorkCalendar } from '@domkrat/core/schedule/workingHours';
import { useMemo } from 'react';
import { useNow } from '../../../common/useNow';
import { useTable } from '../../../sync/useCache';
import { listUnstaffedBookings } from '../model/bookingFlags';
import { useSchedule } from './useSchedule';

export function useUnstaffedBookings(): Booking[] {
  const schedule = useSchedule();
  const orders = useTable('work_orders');
  const now = useNow();

  return useMemo(() => listUnstaffedBookings(schedule, orders, now), [schedule, orders, now]);
}

/** Counts the employee's jobs that would be unstaffed after saving `calendarChanges`. */
export function useAffectedJobCount(
  employeeId: string,
  calendarChanges: Partial<WorkCalendar>,
): number {
  const schedule = useSchedule();
  const orders = useTable('work_orders');
  const bookings = schedule.bookings.filter(({ mechanic_id }) => mechanic_id === employeeId);

  return listUnstaffedBookings(
    { ...schedule, ...calendarChanges, bookings, mechanicIds: [employeeId] },
    orders,
    useNow(),
  ).length;
}
