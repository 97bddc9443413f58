import { addDays, getWeekStart, type LocalDate } from '@domkrat/core/common/localTime';
import { listDayBookings } from '@domkrat/core/schedule/bookings';
import { FULL_DAY, getDateInterval, type Interval } from '@domkrat/core/schedule/intervals';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { getWorkingInterval, type Schedule } from '@domkrat/core/schedule/workingHours';
import { calculateDayWorkload, sumWorkloads, type Workload } from '@domkrat/core/schedule/workload';
import { groupBy, range } from 'es-toolkit';
import { getDayOffLabel, type Resource } from './dayLayout';

export interface WeekCell {
  date: LocalDate;
  bookings: Booking[];
  /** The time that the cell's height represents: the working hours, or the whole day off. */
  interval: Interval;
  workload: Workload;
  /** Null on a working day. */
  dayOffLabel: string | null;
}

export interface WeekRow extends Resource {
  cells: WeekCell[];
  workload: Workload;
}

/** Returns Monday through Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return range(7).map((dayIndex) => addDays(weekStart, dayIndex));
}

export function buildWeekRows(
  schedule: Schedule<Booking>,
  mechanics: readonly Resource[],
  selectedDate: LocalDate,
): WeekRow[] {
  const days = listWeekDates(selectedDate).map((date) => ({
    date,
    dayInterval: getDateInterval(date, FULL_DAY, schedule.timeZone),
    bookingsByMechanicId: groupBy(
      listDayBookings(schedule.bookings, date, schedule.timeZone),
      (booking) => booking.mechanic_id,
    ),
  }));

  return mechanics.map(({ id, name }) => {
    const cells = days.map(({ date, dayInterval, bookingsByMechanicId }) => {
      const bookings = bookingsByMechanicId[id] ?? [];
      const workingInterval = getWorkingInterval(schedule, id, date);

      return {
        date,
        bookings,
        interval: workingInterval ?? dayInterval,
        workload: calculateDayWorkload(workingInterval, bookings),
        dayOffLabel: workingInterval ? null : getDayOffLabel(schedule, id, date),
      };
    });

    return { id, name, cells, workload: sumWorkloads(cells.map((cell) => cell.workload)) };
  });
}
