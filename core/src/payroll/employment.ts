import type { LocalDate } from '../common/localTime';
import { getPayPeriod } from './payPeriods';

/** Both dates are working days. A null date leaves that end of the interval open. */
export interface InactiveInterval {
  deactivated_on: LocalDate | null;
  reactivated_on: LocalDate | null;
}

/** `amount` was the monthly base pay before the period `replaced_in`. */
export interface ReplacedBasePay {
  amount: number;
  replaced_in: string;
}

/** The fields of an employee on which base pay depends. Both lists are oldest first. */
export interface Employment {
  id: string;
  hired_on: LocalDate;
  active: boolean;
  inactive_intervals: InactiveInterval[];
  monthly_base_pay: number;
  base_pay_history: ReplacedBasePay[];
}

export function isEmployedOn(employee: Employment, date: LocalDate): boolean {
  const isInactive = employee.inactive_intervals.some(
    ({ deactivated_on, reactivated_on }) =>
      (deactivated_on === null || date > deactivated_on) &&
      (reactivated_on === null || date < reactivated_on),
  );

  return date >= employee.hired_on && !isInactive;
}

export function getMonthlyBasePay(employee: Employment, period: string): number {
  const replacedPay = employee.base_pay_history.find(({ replaced_in }) => period < replaced_in);

  return replacedPay?.amount ?? employee.monthly_base_pay;
}

/** Returns the employee's `inactive_intervals` after `active` is set on `today`. */
export function buildInactiveIntervals(
  employee: Employment,
  active: boolean,
  today: LocalDate,
): InactiveInterval[] {
  const intervals = employee.inactive_intervals;
  if (active === employee.active) {
    return intervals;
  }

  return active
    ? intervals.map((interval) => ({
        ...interval,
        reactivated_on: interval.reactivated_on ?? today,
      }))
    : [...intervals, { deactivated_on: today, reactivated_on: null }];
}

/** Returns the employee's `base_pay_history` after `monthly_base_pay` becomes `amount` on `today`. */
export function buildBasePayHistory(
  employee: Employment & { created_on: LocalDate },
  amount: number,
  today: LocalDate,
): ReplacedBasePay[] {
  const { base_pay_history: history, monthly_base_pay: previousAmount } = employee;
  const period = getPayPeriod(today);

  // The first amount of a new employee counts as if it had been entered at the creation.
  const isInitialAmount = previousAmount === 0 && getPayPeriod(employee.created_on) === period;
  const isPeriodRecorded = history.some(({ replaced_in }) => replaced_in === period);

  return amount === previousAmount || isInitialAmount || isPeriodRecorded
    ? history
    : [...history, { amount: previousAmount, replaced_in: period }];
}
