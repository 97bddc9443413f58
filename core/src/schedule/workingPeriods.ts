import { addDays, type LocalDate } from '../common/localTime';
import type { WorkingHours, WorkingPattern, WorkingPeriod } from './schemas';

/** Hours without dates apply to every date. */
export type StoredHours = Pick<WorkingHours, 'id' | 'pattern'> & Partial<WorkingHours>;

export type PeriodHistory = Omit<WorkingHours, 'id' | 'revision'>;

function listPeriods(hours: StoredHours | undefined): WorkingPeriod[] {
  if (!hours) {
    return [];
  }

  const { pattern, start_date = null, end_date = null, previous_periods = [] } = hours;
  return [...previous_periods, { pattern, start_date, end_date }];
}

export function findPeriodPattern(
  hours: StoredHours | undefined,
  date: LocalDate,
): WorkingPattern | undefined {
  return listPeriods(hours).find(
    ({ start_date, end_date }) => (start_date ?? date) <= date && date <= (end_date ?? date),
  )?.pattern;
}

/** Drops the periods that start on `date` or later, and ends the others before it. */
function truncatePeriods(hours: StoredHours | undefined, date: LocalDate): WorkingPeriod[] {
  return listPeriods(hours)
    .filter(({ start_date }) => start_date === null || start_date < date)
    .map((period) =>
      period.end_date !== null && period.end_date < date
        ? period
        : { ...period, end_date: addDays(date, -1) },
    );
}

/** Applies `pattern` from `startDate` on, and keeps the hours of every earlier date. */
export function startPeriod(
  hours: StoredHours | undefined,
  pattern: WorkingPattern,
  startDate: LocalDate,
): PeriodHistory {
  return {
    pattern,
    start_date: startDate,
    end_date: null,
    previous_periods: truncatePeriods(hours, startDate),
  };
}

/** Removes the hours from `date` on. Returns null when no earlier date has hours. */
export function endPeriods(hours: StoredHours | undefined, date: LocalDate): PeriodHistory | null {
  const periods = truncatePeriods(hours, date);
  const lastPeriod = periods.at(-1);

  return lastPeriod ? { ...lastPeriod, previous_periods: periods.slice(0, -1) } : null;
}
