import { groupBy } from 'es-toolkit';
import { addDays, addMilliseconds, MINUTE_MS, type LocalDate } from '../common/localTime';
import { memoizeByReference } from '../common/memoizeByReference';
import { sumQuantities } from '../common/quantity';
import {
  FULL_DAY,
  getDateInterval,
  getOverlapLength,
  parseInterval,
  type Interval,
} from './intervals';
import {
  ACTIVE_BOOKING_STATUSES,
  GRID_STEP_MINUTES,
  MAX_BOOKING_MINUTES,
  type Booking,
  type Slot,
} from './schemas';

/** The fields of a booking that the scheduling rules read. */
export type BookedSlot = Slot & Pick<Booking, 'id' | 'status'>;

export function isActiveBooking({ status }: Pick<Booking, 'status'>): boolean {
  return ACTIVE_BOOKING_STATUSES.includes(status);
}

export function getDurationMinutes({ start, end }: Pick<Slot, 'start' | 'end'>): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}

export function compareByStart(first: { start: string }, second: { start: string }): number {
  if (first.start === second.start) return 0;
  return first.start < second.start ? -1 : 1;
}

/** Returns the lower bound of `start` for a booking that is still in progress at `instant`. */
export function getMinOverlappingStart(instant: string): string {
  return addMilliseconds(instant, -MAX_BOOKING_MINUTES * MINUTE_MS);
}

const groupByUtcStartDate = memoizeByReference((bookings: readonly BookedSlot[]) =>
  groupBy(bookings, (booking) => booking.start.slice(0, 10)),
);

/** Returns the active bookings that overlap `interval`, sorted by `start`. */
export function listActiveBookings<Row extends BookedSlot>(
  bookings: readonly Row[],
  interval: Interval,
): Row[] {
  const bookingsByDate = groupByUtcStartDate(bookings) as Partial<Record<string, Row[]>>;
  const start = new Date(interval.start).toISOString();
  const end = new Date(interval.end).toISOString();

  const candidates: Row[] = [];
  const firstDate = getMinOverlappingStart(start).slice(0, 10);
  for (let date = firstDate; date <= end.slice(0, 10); date = addDays(date, 1)) {
    candidates.push(...(bookingsByDate[date] ?? []));
  }

  return candidates
    .filter((booking) => booking.end > start && booking.start < end && isActiveBooking(booking))
    .sort(compareByStart);
}

export function listDayBookings<Row extends BookedSlot>(
  bookings: readonly Row[],
  date: LocalDate,
  timeZone: string,
): Row[] {
  return listActiveBookings(bookings, getDateInterval(date, FULL_DAY, timeZone));
}

/** True when the slots overlap in time and share a mechanic or a bay. */
export function areSlotsConflicting(first: Slot, second: Slot): boolean {
  const hasSharedResource =
    first.mechanic_id === second.mechanic_id ||
    (first.bay_id !== null && first.bay_id === second.bay_id);

  return hasSharedResource && getOverlapLength(parseInterval(first), parseInterval(second)) > 0;
}

/** Finds a booking, other than `ignoredBookingId`, that occupies the mechanic or bay of `slot`. */
export function findConflictingBooking<Row extends BookedSlot>(
  bookings: readonly Row[],
  slot: Slot,
  ignoredBookingId?: string,
): Row | undefined {
  return listActiveBookings(bookings, parseInterval(slot)).find(
    (booking) => booking.id !== ignoredBookingId && areSlotsConflicting(booking, slot),
  );
}

/** Rounds the sum of `labourHours` up to the grid step. */
export function calculateDurationMinutes(labourHours: readonly number[]): number {
  const stepCount = Math.ceil((sumQuantities(labourHours) * 60) / GRID_STEP_MINUTES);
  return stepCount * GRID_STEP_MINUTES;
}
