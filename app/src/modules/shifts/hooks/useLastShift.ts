import type { CashShift } from '@domkrat/core/shifts/schemas';
import { maxBy } from 'es-toolkit';
import { useToday } from '../../../common/useNow';
import { useOrganisation, usePermissions, useRows } from '../../../sync/useCache';
import { omitOldAmounts } from '../model/omitOldAmounts';

/** Returns the open shift, or else the last closed one. */
export function useLastShift(): CashShift | undefined {
  const shifts = omitOldAmounts(useRows('cash_shifts'), {
    permissions: usePermissions(),
    timeZone: useOrganisation().time_zone,
    today: useToday(),
  });
  return maxBy(shifts, (shift) => shift.number);
}
