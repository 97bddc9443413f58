import {
  countDaysBetween,
  getLocalDate,
  getWeekdayIndex,
  type LocalDate,
} from '../common/localTime';
import type { Employee } from '../employees/schemas';
import type { BookedSlot } from './bookings';
import { getDateInterval, parseInterval, type Interval } from './intervals';
import type { AbsenceFields, Slot, TimeRange, WeeklyPattern, WorkingPattern } from './schemas';
import { findPeriodPattern, type StoredHours } from './workingPeriods';

export const DEFAULT_HOURS: TimeRange = { start: 9 * 60, end: 19 * 60 };

/** Applies to a mechanic without stored hours, so that a new shop can book on any day. */
export const DEFAULT_PATTERN: WeeklyPattern = {
  kind: 'weekly',
  days: Array.from({ length: 7 }, () => DEFAULT_HOURS),
};

/** When the employees of one organisation work. */
export interface WorkCalendar {
  timeZone: string;
  workingHours: readonly StoredHours[];
  absences: readonly AbsenceFields[];
}

export interface Schedule<Row extends BookedSlot = BookedSlot> extends WorkCalendar {
  bookings: readonly Row[];
}

/** A calendar with the employees who can take a new booking. */
export interface MechanicCalendar extends WorkCalendar {
  mechanicIds: readonly string[];
}

/** A schedule with the employees and the bays that can take a new booking. */
export interface BookableSchedule<Row extends BookedSlot = BookedSlot> extends Schedule<Row> {
  mechanicIds: readonly string[];
  bayIds: readonly string[];
}

/** An employee of another role, such as a director who repairs cars, needs stored hours. */
export function isBookableEmployee(
  calendar: WorkCalendar,
  { id, role, active }: Pick<Employee, 'id' | 'role' | 'active'>,
): boolean {
  const hasHours = calendar.workingHours.some((row) => row.id === id && !row.end_date);
  return active && (role === 'mechanic' || hasHours);
}

export function findStoredPattern(
  calendar: WorkCalendar,
  employeeId: string,
  date: LocalDate,
): WorkingPattern | undefined {
  const hours = calendar.workingHours.find(({ id }) => id === employeeId);
  return findPeriodPattern(hours, date);
}

export function getWorkingPattern(
  calendar: WorkCalendar,
  employeeId: string,
  date: LocalDate,
): WorkingPattern {
  return findStoredPattern(calendar, employeeId, date) ?? DEFAULT_PATTERN;
}

/** Returns null for a day off. A rotation also extends backwards from its `start_date`. */
export function getPatternHours(pattern: WorkingPattern, date: LocalDate): TimeRange | null {
  if (pattern.kind === 'weekly') {
    return pattern.days[getWeekdayIndex(date)] ?? null;
  }

  const cycleLength = pattern.work_day_count + pattern.rest_day_count;
  const dayOffset = countDaysBetween(pattern.start_date, date);
  const cycleIndex = ((dayOffset % cycleLength) + cycleLength) % cycleLength;

  return cycleIndex < pattern.work_day_count ? pattern.hours : null;
}

export function findAbsence(
  calendar: WorkCalendar,
  employeeId: string,
  date: LocalDate,
): AbsenceFields | undefined {
  return calendar.absences.find(
    (absence) =>
      absence.employee_id === employeeId && absence.start_date <= date && date <= absence.end_date,
  );
}

/** Returns null for a day off or an absence. */
export function getWorkingRange(
  calendar: WorkCalendar,
  employeeId: string,
  date: LocalDate,
): TimeRange | null {
  return findAbsence(calendar, employeeId, date)
    ? null
    : getPatternHours(getWorkingPattern(calendar, employeeId, date), date);
}

export function getWorkingInterval(
  calendar: WorkCalendar,
  employeeId: string,
  date: LocalDate,
): Interval | null {
  const range = getWorkingRange(calendar, employeeId, date);
  return range && getDateInterval(date, range, calendar.timeZone);
}

export function isWithinWorkingHours(calendar: WorkCalendar, slot: Slot): boolean {
  const date = getLocalDate(slot.start, calendar.timeZone);
  const workingInterval = getWorkingInterval(calendar, slot.mechanic_id, date);
  const { start, end } = parseInterval(slot);

  return workingInterval !== null && workingInterval.start <= start && end <= workingInterval.end;
}
