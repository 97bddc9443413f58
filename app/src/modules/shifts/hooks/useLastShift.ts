import type { CashShift } from '@domkrat/core/shifts/schemas';
import { maxBy } from 'es-toolkit';
import { useRows } from '../../../sync/useCache';

/** Returns the open shift, or else the last closed one. */
export function useLastShift(): CashShift | undefined {
  return maxBy(useRows('cash_shifts'), (shift) => shift.number);
}
