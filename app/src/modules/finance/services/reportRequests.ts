import { buildRequest, type ApiRequest, type ReadRequest } from '@domkrat/core/api/buildRequest';
import type { LocalDate } from '@domkrat/core/common/localTime';
import type {
  Balances,
  MechanicOutput,
  RecommendationTotals,
  SalesSummary,
  TopSale,
  TopSalesQuery,
} from '@domkrat/core/finance/analyticsSchemas';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { financeEndpoints } from '@domkrat/core/finance/endpoints';
import type { CategoryTotal } from '@domkrat/core/finance/expenseSchemas';
import type {
  CashFlowEntry,
  FinanceReport,
  FinanceReportQuery,
} from '@domkrat/core/finance/reportSchemas';

export function buildGetFinanceReportRequest(
  query: FinanceReportQuery,
): ReadRequest<FinanceReport> {
  return buildRequest(financeEndpoints.getFinanceReport, { query });
}

export function buildListCashFlowEntriesRequest(date: LocalDate): ReadRequest<CashFlowEntry[]> {
  return buildRequest(financeEndpoints.listCashFlowEntries, { query: { date } });
}

export function buildListCategoryTotalsRequest(range: DateRange): ReadRequest<CategoryTotal[]> {
  return buildRequest(financeEndpoints.listCategoryTotals, { query: range });
}

export function buildGetSalesSummaryRequest(range: DateRange): ReadRequest<SalesSummary> {
  return buildRequest(financeEndpoints.getSalesSummary, { query: range });
}

export function buildGetRecommendationTotalsRequest(
  range: DateRange,
): ReadRequest<RecommendationTotals> {
  return buildRequest(financeEndpoints.getRecommendationTotals, { query: range });
}

export function buildListTopSalesRequest(query: TopSalesQuery): ReadRequest<TopSale[]> {
  return buildRequest(financeEndpoints.listTopSales, { query });
}

export function buildListMechanicOutputsRequest(range: DateRange): ReadRequest<MechanicOutput[]> {
  return buildRequest(financeEndpoints.listMechanicOutputs, { query: range });
}

export function buildGetBalancesRequest(): ReadRequest<Balances> {
  return buildRequest(financeEndpoints.getBalances, {});
}

export function buildExportReportRequest(range: DateRange): ApiRequest {
  return buildRequest(financeEndpoints.exportReport, { query: range });
}
