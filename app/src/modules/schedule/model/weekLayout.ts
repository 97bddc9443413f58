import { addDays, getWeekStart, type LocalDate } from '@domkrat/core/common/localTime';
import { listDayBookings } from '@domkrat/core/schedule/bookings';
import { FULL_DAY, getDateInterval, type Interval } from '@domkrat/core/schedule/intervals';
import { getJobId } from '@domkrat/core/schedule/jobs';
import type { Booking } from '@domkrat/core/schedule/schemas';
import type { Schedule } from '@domkrat/core/schedule/workingHours';
import { calculateDayWorkload, sumWorkloads, type Workload } from '@domkrat/core/schedule/workload';
import { groupBy, range } from 'es-toolkit';
import { getMechanicDay, type Resource } from './dayLayout';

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
  /** A job that covers several days counts once. */
  jobCount: number;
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

  return mechanics.map((mechanic) => {
    const { id, name } = mechanic;
    const cells = days.map(({ date, dayInterval, bookingsByMechanicId }) => {
      const bookings = bookingsByMechanicId[id] ?? [];
      const { workingRange, dayOffLabel } = getMechanicDay(schedule, mechanic, date);
      const workingInterval =
        workingRange && getDateInterval(date, workingRange, schedule.timeZone);

      return {
        date,
        bookings,
        interval: workingInterval ?? dayInterval,
        workload: calculateDayWorkload(workingInterval, bookings),
        dayOffLabel: workingInterval ? null : dayOffLabel,
      };
    });

    const jobCount = new Set(cells.flatMap((cell) => cell.bookings.map(getJobId))).size;

    return {
      id,
      name,
      cells,
      jobCount,
      workload: sumWorkloads(cells.map((cell) => cell.workload)),
    };
  });
}
