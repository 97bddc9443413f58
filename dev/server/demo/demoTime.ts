import {
  addDays,
  getInstant,
  getLocalDate,
  getLocalMinutes,
  MINUTE_MS,
  type LocalDate,
} from '@domkrat/core/common/localTime';
import { clamp } from 'es-toolkit';

export const TIME_ZONE = 'Europe/Moscow';
export const OPENING_HOUR = 9;
export const CLOSING_HOUR = 20;

const DAILY_HOUR_COUNT = CLOSING_HOUR - OPENING_HOUR;

/** `hour` may be fractional: 14.5 is 14:30. */
export function getTime(date: LocalDate, hour: number): Date {
  return getInstant(date, Math.round(hour * 60), TIME_ZONE);
}

export function getPastTime({ today }: { today: LocalDate }, daysAgo: number, hour: number): Date {
  return getTime(addDays(today, -daysAgo), hour);
}

/** Returns the latest date with sales, which is yesterday until the shop has worked for an hour. */
export function getLastSalesDate({ today, now }: { today: LocalDate; now: Date }): LocalDate {
  return now < getTime(today, OPENING_HOUR + 1) ? addDays(today, -1) : today;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice('YYYY-MM-'.length));
}

export function getEarlierTime(first: Date, second: Date): Date {
  return first < second ? first : second;
}

export function getLaterTime(first: Date, second: Date): Date {
  return first > second ? first : second;
}

export function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MINUTE_MS);
}

/** Moves `instant` forwards or backwards, counting only the hours when the shop is open. */
export function addWorkingHours(instant: Date, hourCount: number): Date {
  const hour = getLocalMinutes(instant, TIME_ZONE) / 60;
  const offsetHours = clamp(hour - OPENING_HOUR, 0, DAILY_HOUR_COUNT) + hourCount;
  const dayCount = Math.floor(offsetHours / DAILY_HOUR_COUNT);

  return getTime(
    addDays(getLocalDate(instant, TIME_ZONE), dayCount),
    OPENING_HOUR + offsetHours - dayCount * DAILY_HOUR_COUNT,
  );
}

export function interpolateTime(start: Date, end: Date, fraction: number): Date {
  return new Date(start.getTime() + (end.getTime() - start.getTime()) * fraction);
}

export function roundUpToHalfHour(instant: Date): Date {
  const stepMs = 30 * MINUTE_MS;
  return new Date(Math.ceil(instant.getTime() / stepMs) * stepMs);
}
