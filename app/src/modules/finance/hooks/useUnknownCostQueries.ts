import type { DateRange } from '@domkrat/core/finance/dateRanges';
import type {
  UnknownCostCounts,
  UnknownCostItem,
  UnknownCostLine,
} from '@domkrat/core/finance/unknownCostSchemas';
import { useServerList, useServerQuery, type ServerList } from '../../../api/useServerQuery';
import {
  buildCountUnknownCostsRequest,
  buildListUnknownCostItemsRequest,
  buildListUnknownCostLinesRequest,
} from '../services/unknownCostRequests';

/** Returns undefined until the counts are loaded. */
export function useUnknownCostCounts(range: DateRange): UnknownCostCounts | undefined {
  return useServerQuery(buildCountUnknownCostsRequest(range)).data;
}

export function useUnknownCostLineList(range: DateRange): ServerList<UnknownCostLine> {
  return useServerList(buildListUnknownCostLinesRequest(range));
}

export function useUnknownCostItemList(): ServerList<UnknownCostItem> {
  return useServerList(buildListUnknownCostItemsRequest());
}
