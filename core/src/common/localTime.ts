import { memoize } from 'es-toolkit';
import moment from 'moment-timezone';

/** A point in time: a Date, an ISO 8601 string or epoch milliseconds. */
export type Instant = Date | string | number;

/** A calendar date in the organisation's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Hermes has no complete zone data, and a polyfill of Intl unpacks every zone at the app's start.
// moment-timezone unpacks a zone at its first use, and gives the server and the app the same data.
const findZone = memoize((timeZone: string) => moment.tz.zone(timeZone));

function getOffsetMs(epochMs: number, timeZone: string): number {
  const zone = findZone(timeZone);
  if (!zone) {
    throw new RangeError(`timeZone ${timeZone} is unknown`);
  }

  // `utcOffset` is in minutes west of UTC.
  return -zone.utcOffset(epochMs) * MINUTE_MS;
}

/** Returns a Date whose UTC fields are the wall-clock time of `instant` in `timeZone`. */
function getWallClock(instant: Instant, timeZone: string): Date {
  const epochMs = new Date(instant).getTime();
  return new Date(epochMs + getOffsetMs(epochMs, timeZone));
}

function getUtcDate(date: Date): LocalDate {
  return date.toISOString().slice(0, 10);
}

export function isValidTimeZone(timeZone: string): boolean {
  return findZone(timeZone)?.name.toLowerCase() === timeZone.toLowerCase();
}

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  return getUtcDate(getWallClock(instant, timeZone));
}

/** Returns the calendar month of `instant` as `YYYY-MM`. */
export function getLocalMonth(instant: Instant, timeZone: string): string {
  return getLocalDate(instant, timeZone).slice(0, 7);
}

/** Returns the wall-clock time of `instant` in minutes after midnight. */
export function getLocalMinutes(instant: Instant, timeZone: string): number {
  const wallClock = getWallClock(instant, timeZone);
  return wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}

/** Returns the instant at which clocks in `timeZone` show `minutes` after midnight on `date`. */
export function getInstant(date: LocalDate, minutes: number, timeZone: string): Date {
  const wallClockMs = Date.parse(date) + minutes * MINUTE_MS;
  // The offset depends on the instant, so it is read again at the first estimate.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);

  return new Date(wallClockMs - getOffsetMs(estimateMs, timeZone));
}

export function getDayStart(date: LocalDate, timeZone: string): Date {
  return getInstant(date, 0, timeZone);
}

/** Returns `instant` moved by `durationMs`, as an ISO 8601 string. */
export function addMilliseconds(instant: Instant, durationMs: number): string {
  return new Date(new Date(instant).getTime() + durationMs).toISOString();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Adds calendar months, clamping the day to the length of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const source = new Date(date);
  const result = new Date(
    Date.UTC(source.getUTCFullYear(), source.getUTCMonth() + monthCount + 1, 0),
  );
  result.setUTCDate(Math.min(source.getUTCDate(), result.getUTCDate()));

  return getUtcDate(result);
}

/** Returns `endDate` minus `startDate` in days. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}
