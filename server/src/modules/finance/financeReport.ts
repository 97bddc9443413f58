import { getPreviousRange, listRangeDates, type DateRange } from '@domkrat/core/finance/dateRanges';
import type { FinanceReport, FinanceReportQuery } from '@domkrat/core/finance/reportSchemas';
import { calculateFinanceTotals, type LedgerTotals } from '@domkrat/core/finance/totals';
import { groupBy, mapValues, pick } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { sumValues } from '../../database/conditions';
import { financeDailyTotals } from '../../database/schema/finance';
import { DAILY_AMOUNT_COLUMNS } from '../dailyTotals/financeDailyTotals';
import { matchDateRange } from './rangeConditions';

function listStoredTotals(
  context: TenantContext,
  range: DateRange,
): Promise<(typeof financeDailyTotals.$inferSelect)[]> {
  return context.database
    .select()
    .from(financeDailyTotals)
    .where(matchDateRange(context, financeDailyTotals, range));
}

function sumStoredTotals(context: TenantContext, range: DateRange): Promise<LedgerTotals[]> {
  return context.database
    .select(mapValues(DAILY_AMOUNT_COLUMNS, (column) => sumValues(column)))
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
  const previousRows = await sumStoredTotals(context, previousRange);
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
