import { monthSchema } from '@domkrat/core/common/fieldSchemas';
import { getPayPeriod } from '@domkrat/core/payroll/payPeriods';
import { useState } from 'react';
import { useToday } from '../../../common/useNow';

/** Holds the selected `YYYY-MM`. A missing or invalid `initialPeriod` selects the current month. */
export function usePayPeriod(initialPeriod?: string): [string, (period: string) => void] {
  const currentPeriod = getPayPeriod(useToday());
  return useState(() => monthSchema.catch(currentPeriod).parse(initialPeriod));
}
