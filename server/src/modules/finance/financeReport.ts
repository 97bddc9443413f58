import { getPreviousRange, listRangeDates, type DateRange } from '@domkrat/core/finance/dateRanges';
import type { FinanceReport, FinanceReportQuery } from '@domkrat/core/finance/reportSchemas';
import { calculateFinanceTotals } from '@domkrat/core/finance/totals';
import { groupBy, pick } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchDateRange } from './rangeConditions';
import { financeDailyTotals } from './tables';

function listStoredTotals(
  context: TenantContext,
  range: DateRange,
): Promise<(typeof financeDailyTotals.$inferSelect)[]> {
  return context.database
    .select()
    .from(financeDailyTotals)
    .where(matchDateRange(context, financeDailyTotals, range));
}

export async function getFinanceReport(
  context: TenantContext,
  query: FinanceReportQuery,
): Promise<FinanceReport> {
  const range = pick(query, ['start_date', 'end_date']);
  const previousRange = getPreviousRange(range, query.comparison_unit);

  const rows = await listStoredTotals(context, range);
  const previousRows = await listStoredTotals(context, previousRange);
  const rowsByDate = groupBy(rows, ({ date }) => date);

  return {
    ...range,
    ...calculateFinanceTotals(rows),
    daily_totals: listRangeDates(range).map((date) => ({
      date,
      ...calculateFinanceTotals(rowsByDate[date] ?? []),
    })),
    previous_period: { ...previousRange, ...calculateFinanceTotals(previousRows) },
  };
}
