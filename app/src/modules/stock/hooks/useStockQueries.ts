import type { StockLot } from '@domkrat/core/stock/lots/schemas';
import type { PriceChange, StockMovement } from '@domkrat/core/stock/schemas';
import type { Stocktake, StocktakeSummary } from '@domkrat/core/stock/stocktakeSchemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ServerList, useServerList, useServerQuery } from '../../../api/useServerQuery';
import { useRow } from '../../../sync/useCache';
import {
  buildGetStocktakeRequest,
  buildListLotsRequest,
  buildListMovementsRequest,
  buildListPriceChangesRequest,
  buildListStocktakesRequest,
} from '../services/stockRequests';

/** Sends no request for an item that is not in the cache. */
export function useMovementList(itemId: string, pageSize?: number): ServerList<StockMovement> {
  const isCached = useRow('items', itemId) !== undefined;

  return useServerList(buildListMovementsRequest(itemId, pageSize), { enabled: isCached });
}

export function useLotsQuery(itemId: string): UseQueryResult<StockLot[]> {
  return useServerQuery(buildListLotsRequest(itemId));
}

/** Reads only the first page, which holds the newest changes. */
export function usePriceChangesQuery(itemId: string): UseQueryResult<PriceChange[]> {
  return useServerQuery(buildListPriceChangesRequest(itemId));
}

export function useStocktakeList(): ServerList<StocktakeSummary> {
  return useServerList(buildListStocktakesRequest());
}

export function useStocktakeQuery(stocktakeId: string): UseQueryResult<Stocktake> {
  return useServerQuery(buildGetStocktakeRequest(stocktakeId));
}
