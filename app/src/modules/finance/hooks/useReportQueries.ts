import type { LocalDate } from '@domkrat/core/common/localTime';
import type {
  Balances,
  MechanicOutput,
  RecommendationTotals,
  SalesSummary,
  TopSale,
  TopSalesQuery,
} from '@domkrat/core/finance/analyticsSchemas';
import type { CalendarUnit, DateRange } from '@domkrat/core/finance/dateRanges';
import type { CategoryTotal } from '@domkrat/core/finance/expenseSchemas';
import type { CashFlowEntry, FinanceReport } from '@domkrat/core/finance/reportSchemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../../api/useServerQuery';
import {
  buildGetBalancesRequest,
  buildGetFinanceReportRequest,
  buildGetRecommendationTotalsRequest,
  buildGetSalesSummaryRequest,
  buildListCashFlowEntriesRequest,
  buildListCategoryTotalsRequest,
  buildListMechanicOutputsRequest,
  buildListTopSalesRequest,
} from '../services/reportRequests';

export function useFinanceReport(
  range: DateRange,
  comparisonUnit: CalendarUnit | undefined,
): UseQueryResult<FinanceReport> {
  return useServerQuery(
    buildGetFinanceReportRequest({ ...range, comparison_unit: comparisonUnit }),
  );
}

export function useCashFlowEntriesQuery(date: LocalDate): UseQueryResult<CashFlowEntry[]> {
  return useServerQuery(buildListCashFlowEntriesRequest(date));
}

export function useCategoryTotalsQuery(range: DateRange): UseQueryResult<CategoryTotal[]> {
  return useServerQuery(buildListCategoryTotalsRequest(range));
}

export function useSalesSummaryQuery(range: DateRange): UseQueryResult<SalesSummary> {
  return useServerQuery(buildGetSalesSummaryRequest(range));
}

export function useRecommendationTotalsQuery(
  range: DateRange,
): UseQueryResult<RecommendationTotals> {
  return useServerQuery(buildGetRecommendationTotalsRequest(range));
}

export function useTopSalesQuery(query: TopSalesQuery): UseQueryResult<TopSale[]> {
  return useServerQuery(buildListTopSalesRequest(query));
}

export function useMechanicOutputsQuery(range: DateRange): UseQueryResult<MechanicOutput[]> {
  return useServerQuery(buildListMechanicOutputsRequest(range));
}

export function useBalancesQuery(): UseQueryResult<Balances> {
  return useServerQuery(buildGetBalancesRequest());
}
