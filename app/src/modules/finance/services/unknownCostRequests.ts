import { buildRequest, type ListRequest, type ReadRequest } from '@domkrat/core/api/buildRequest';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { financeEndpoints } from '@domkrat/core/finance/endpoints';
import type {
  UnknownCostCounts,
  UnknownCostItem,
  UnknownCostLine,
} from '@domkrat/core/finance/unknownCostSchemas';

export function buildCountUnknownCostsRequest(range: DateRange): ReadRequest<UnknownCostCounts> {
  return buildRequest(financeEndpoints.countUnknownCosts, { query: range });
}

export function buildListUnknownCostLinesRequest(range: DateRange): ListRequest<UnknownCostLine> {
  return buildRequest(financeEndpoints.listUnknownCostLines, { query: range });
}

export function buildListUnknownCostItemsRequest(): ListRequest<UnknownCostItem> {
  return buildRequest(financeEndpoints.listUnknownCostItems, { query: {} });
}
