import type { CalendarUnit, DateRange } from '@domkrat/core/finance/dateRanges';
import type { FinanceReport } from '@domkrat/core/finance/reportSchemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../../api/legacy/useServerQuery';

export function useFinanceReport(
  range: DateRange,
  comparisonUnit: CalendarUnit | undefined,
): UseQueryResult<FinanceReport> {
  return useServerQuery('/reports/finance', { ...range, comparison_unit: comparisonUnit });
}
