import { omit } from 'es-toolkit';
import { countDaysBetween, type LocalDate } from '../common/localTime';
import { RECENT_REVENUE_DAY_COUNT } from '../dashboard/schemas';
import type { Permission } from '../employees/permissions';
import type { CashShift } from './schemas';

/** Any one of these opens the shift screens and routes. */
export const SHIFT_VIEW_PERMISSIONS: readonly Permission[] = [
  'till.operate',
  'revenue.view',
  'finance.view',
];

export type ShiftWithAmounts = Required<CashShift>;

/** `closingDate` is null for the open shift. */
export function canViewShiftAmounts(
  permissions: ReadonlySet<Permission>,
  closingDate: LocalDate | null,
  today: LocalDate,
): boolean {
  const isRecent = countDaysBetween(closingDate ?? today, today) < RECENT_REVENUE_DAY_COUNT;
  return permissions.has('finance.view') || (permissions.has('revenue.view') && isRecent);
}

export function hasShiftAmounts(shift: CashShift): shift is ShiftWithAmounts {
  return shift.totals !== undefined;
}

/** A till operator keeps `counted_cash` of the last shift, which is the default of the next float. */
export function omitShiftAmounts(
  shift: CashShift,
  permissions: ReadonlySet<Permission>,
  isLastShift: boolean,
): CashShift {
  const { counted_cash, ...redactedShift } = omit(shift, [
    'float',
    'float_difference',
    'expected_cash',
    'cash_difference',
    'totals',
    'collections',
  ]);
  const isDefaultFloat =
    isLastShift && shift.status === 'closed' && permissions.has('till.operate');

  return isDefaultFloat ? { ...redactedShift, counted_cash } : redactedShift;
}
