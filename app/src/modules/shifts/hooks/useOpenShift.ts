import type { CashShift } from '@domkrat/core/shifts/schemas';
import { useRows } from '../../../sync/useCache';

export function useOpenShift(): CashShift | undefined {
  return useRows('cash_shifts').find((shift) => shift.status === 'open');
}
