import { addDays, addMonths, type LocalDate } from '../common/localTime';
import type { DateRange } from '../finance/dateRanges';

/** Returns the `YYYY-MM` of `date`. */
export function getPayPeriod(date: LocalDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addPeriods(period: string, monthCount: number): string {
  return getPayPeriod(addMonths(`${period}-01`, monthCount));
}

export function getPeriodRange(period: string): DateRange {
  const start_date = `${period}-01`;

  return { start_date, end_date: addDays(addMonths(start_date, 1), -1) };
}
