import type { LocalDate } from '../common/localTime';
import { prorateAmount } from '../common/money';
import { listRangeDates } from '../finance/dateRanges';
import {
  findAbsence,
  findStoredPattern,
  getPatternHours,
  type WorkCalendar,
} from '../schedule/workingHours';
import { getMonthlyBasePay, isEmployedOn, type Employment } from './employment';
import { getPeriodRange } from './payPeriods';
import type { BasePayTerms } from './schemas';

/**
 * A date without stored hours is scheduled. A date before `hired_on` follows the month's first
 * stored hours, so that a new employee's day is worth as much as a colleague's with the same hours.
 */
function listScheduledDates(
  calendar: WorkCalendar,
  { id, hired_on }: Employment,
  period: string,
): LocalDate[] {
  const dates = listRangeDates(getPeriodRange(period));
  const patterns = dates.map((date) => findStoredPattern(calendar, id, date));
  const firstPattern = patterns.find((pattern) => pattern !== undefined);

  return dates.filter((date, index) => {
    const pattern = patterns[index] ?? (date < hired_on ? firstPattern : undefined);
    return !pattern || getPatternHours(pattern, date) !== null;
  });
}

/** Counts the days of `period` that the employee has worked through `today`. */
export function calculateBasePayTerms(
  calendar: WorkCalendar,
  employee: Employment,
  { period, today }: { period: string; today: LocalDate },
): BasePayTerms {
  const scheduledDates = listScheduledDates(calendar, employee, period);
  const workedDates = scheduledDates.filter(
    (date) =>
      date <= today && isEmployedOn(employee, date) && !findAbsence(calendar, employee.id, date),
  );

  return {
    monthly_base_pay: getMonthlyBasePay(employee, period),
    worked_day_count: workedDates.length,
    scheduled_day_count: scheduledDates.length,
  };
}

export function calculateBasePay(terms: BasePayTerms): number {
  const { monthly_base_pay, worked_day_count, scheduled_day_count } = terms;

  return worked_day_count === 0
    ? 0
    : prorateAmount(monthly_base_pay, worked_day_count, scheduled_day_count);
}
