import { range as listIndexes } from 'es-toolkit';
import { z } from 'zod';
import { formatDate, formatFullDate } from '../common/dateFormat';
import { localDateSchema } from '../common/fieldSchemas';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekStart,
  type LocalDate,
} from '../common/localTime';

export const MAX_RANGE_DAY_COUNT = 731;

export const CALENDAR_UNITS = ['day', 'week', 'month', 'year'] as const;
export type CalendarUnit = (typeof CALENDAR_UNITS)[number];

/** Both dates are inclusive. */
export const unlimitedDateRangeSchema = z
  .object({ start_date: localDateSchema, end_date: localDateSchema })
  .refine(({ start_date, end_date }) => start_date <= end_date, {
    path: ['end_date'],
    error: 'Конец периода раньше его начала',
  });

export const dateRangeSchema = unlimitedDateRangeSchema.refine(
  ({ start_date, end_date }) => countDaysBetween(start_date, end_date) < MAX_RANGE_DAY_COUNT,
  {
    path: ['end_date'],
    error: 'Выберите период не длиннее двух лет',
  },
);
export type DateRange = z.output<typeof dateRangeSchema>;

export function countRangeDays({ start_date, end_date }: DateRange): number {
  return countDaysBetween(start_date, end_date) + 1;
}

export function listRangeDates(range: DateRange): LocalDate[] {
  return listIndexes(countRangeDays(range)).map((index) => addDays(range.start_date, index));
}

/** A week starts on Monday. */
export function getUnitStart(unit: CalendarUnit, date: LocalDate): LocalDate {
  switch (unit) {
    case 'day':
      return date;
    case 'week':
      return getWeekStart(date);
    case 'month':
      return `${date.slice(0, 7)}-01`;
    case 'year':
      return `${date.slice(0, 4)}-01-01`;
  }
}

/** Returns the range from the start of the calendar unit through `date`. */
export function getRangeToDate(unit: CalendarUnit, date: LocalDate): DateRange {
  return { start_date: getUnitStart(unit, date), end_date: date };
}

/** Returns the whole calendar unit before the one that contains `today`. */
export function getLastCompleteRange(unit: CalendarUnit, today: LocalDate): DateRange {
  return getRangeToDate(unit, addDays(getUnitStart(unit, today), -1));
}

function isMonthStart(date: LocalDate): boolean {
  return date === getUnitStart('month', date);
}

function getAbsoluteMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

function subtractDays({ start_date, end_date }: DateRange, dayCount: number): DateRange {
  return { start_date: addDays(start_date, -dayCount), end_date: addDays(end_date, -dayCount) };
}

/** The last day of a month maps to the last day of the earlier month. */
function subtractMonths({ start_date, end_date }: DateRange, monthCount: number): DateRange {
  const nextDate = addDays(end_date, 1);

  return {
    start_date: addMonths(start_date, -monthCount),
    end_date: isMonthStart(nextDate)
      ? addDays(addMonths(nextDate, -monthCount), -1)
      : addMonths(end_date, -monthCount),
  };
}

/**
 * Returns the same dates one `unit` earlier. Without `unit`, returns the adjacent range of the same
 * length, which is counted in months when `range` consists of whole months.
 */
export function getPreviousRange(range: DateRange, unit?: CalendarUnit): DateRange {
  if (unit === 'day') return subtractDays(range, 1);
  if (unit === 'week') return subtractDays(range, 7);
  if (unit === 'month') return subtractMonths(range, 1);
  if (unit === 'year') return subtractMonths(range, 12);

  const nextDate = addDays(range.end_date, 1);
  if (isMonthStart(range.start_date) && isMonthStart(nextDate)) {
    const monthCount = getAbsoluteMonthIndex(nextDate) - getAbsoluteMonthIndex(range.start_date);
    return subtractMonths(range, monthCount);
  }
  return subtractDays(range, countRangeDays(range));
}

/** Formats as `15 января`, `1–15 января` or `28 января – 3 февраля`, with other years named. */
export function formatDateRange({ start_date, end_date }: DateRange, today: LocalDate): string {
  const endText = formatDate(end_date, today);

  if (start_date === end_date) {
    return endText;
  }
  if (start_date >= getUnitStart('month', end_date)) {
    return `${Number(start_date.slice(8))}–${endText}`;
  }
  if (start_date >= getUnitStart('year', end_date)) {
    return `${formatDate(start_date, end_date)} – ${endText}`;
  }
  return `${formatFullDate(start_date)} – ${endText}`;
}
