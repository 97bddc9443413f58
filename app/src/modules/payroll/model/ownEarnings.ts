import type { LocalDate } from '@domkrat/core/common/localTime';
import { calculateEarnings, sumPayByType } from '@domkrat/core/payroll/payBalance';
import type { PayEntry } from '@domkrat/core/payroll/schemas';

/** Base pay counts in the month but not in the day on which it was accrued. */
export function calculateOwnEarnings(
  entries: readonly Pick<PayEntry, 'period' | 'date' | 'type' | 'accrual_kind' | 'amount'>[],
  today: LocalDate,
): { dayAmount: number; monthAmount: number } {
  const monthEntries = entries.filter((entry) => today.startsWith(entry.period));
  const dayEntries = monthEntries.filter(
    (entry) => entry.date === today && entry.accrual_kind !== 'base_pay',
  );

  return {
    dayAmount: calculateEarnings(sumPayByType(dayEntries)),
    monthAmount: calculateEarnings(sumPayByType(monthEntries)),
  };
}
