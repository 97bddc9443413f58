import { monthSchema } from '@domkrat/core/common/fieldSchemas';
import { useState } from 'react';
import { useToday } from '../../../common/useNow';

/** Holds the selected `YYYY-MM`. A missing or invalid `initialPeriod` selects the current month. */
export function usePayPeriod(initialPeriod?: string): [string, (period: string) => void] {
  const currentPeriod = useToday().slice(0, 7);
  return useState(() => monthSchema.catch(currentPeriod).parse(initialPeriod));
}
