import { getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import type { Permission } from '@domkrat/core/employees/permissions';
import type { CashShift } from '@domkrat/core/shifts/schemas';
import { canViewShiftAmounts, omitShiftAmounts } from '@domkrat/core/shifts/shiftAccess';

interface Viewer {
  permissions: ReadonlySet<Permission>;
  timeZone: string;
  today: LocalDate;
}

/** A cached row does not change as it ages, so this omits what the server would omit `today`. */
export function omitOldAmounts(
  cachedShifts: readonly CashShift[],
  { permissions, timeZone, today }: Viewer,
): CashShift[] {
  const lastNumber = Math.max(...cachedShifts.map((shift) => shift.number));

  return cachedShifts.map((shift) => {
    const closingDate = shift.closed_at && getLocalDate(shift.closed_at, timeZone);
    return canViewShiftAmounts(permissions, closingDate, today)
      ? shift
      : omitShiftAmounts(shift, permissions, shift.number === lastNumber);
  });
}
