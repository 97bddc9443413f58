import { sumBy } from 'es-toolkit';
import { addDays, MINUTE_MS, type LocalDate } from '../common/localTime';
import { listActiveBookings, listDayBookings } from './bookings';
import { getOverlapLength, parseInterval, type Interval } from './intervals';
import type { Slot } from './schemas';
import { getWorkingInterval, type BookableSchedule, type Schedule } from './workingHours';

export interface Workload {
  /** Excludes booked time outside working hours. */
  bookedMinutes: number;
  workingMinutes: number;
}

/** `activeBookings` belong to one mechanic or bay. A null `workingInterval` is a day off. */
export function calculateDayWorkload(
  workingInterval: Interval | null,
  activeBookings: readonly Slot[],
): Workload {
  if (!workingInterval) {
    return { bookedMinutes: 0, workingMinutes: 0 };
  }

  const bookedMs = sumBy(activeBookings, (booking) =>
    getOverlapLength(workingInterval, parseInterval(booking)),
  );
  return {
    bookedMinutes: Math.round(bookedMs / MINUTE_MS),
    workingMinutes: (workingInterval.end - workingInterval.start) / MINUTE_MS,
  };
}

export function sumWorkloads(workloads: readonly Workload[]): Workload {
  return {
    bookedMinutes: sumBy(workloads, (workload) => workload.bookedMinutes),
    workingMinutes: sumBy(workloads, (workload) => workload.workingMinutes),
  };
}

/** Returns the workload of one mechanic from `startDate` through `endDate`. */
export function calculateWorkload(
  schedule: Schedule,
  mechanicId: string,
  startDate: LocalDate,
  endDate: LocalDate,
): Workload {
  const bookings = schedule.bookings.filter((booking) => booking.mechanic_id === mechanicId);
  const dayWorkloads: Workload[] = [];

  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    const interval = getWorkingInterval(schedule, mechanicId, date);
    if (interval) {
      dayWorkloads.push(calculateDayWorkload(interval, listActiveBookings(bookings, interval)));
    }
  }
  return sumWorkloads(dayWorkloads);
}

/** Returns the workload of all bookable mechanics on `date`. */
export function calculateShopWorkload(schedule: BookableSchedule, date: LocalDate): Workload {
  const bookings = listDayBookings(schedule.bookings, date, schedule.timeZone);
  return sumWorkloads(
    schedule.mechanicIds.map((id) => calculateWorkload({ ...schedule, bookings }, id, date, date)),
  );
}

/** Returns a whole percentage; 0 without working time. */
export function getWorkloadPercent({ bookedMinutes, workingMinutes }: Workload): number {
  return workingMinutes === 0 ? 0 : Math.round((bookedMinutes / workingMinutes) * 100);
}
