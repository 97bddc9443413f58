import { buildRequest, type ListRequest, type ReadRequest } from '@domkrat/core/api/buildRequest';
import { stockEndpoints } from '@domkrat/core/stock/endpoints';
import type { StockLot } from '@domkrat/core/stock/lots/schemas';
import type { PriceChange, StockMovement } from '@domkrat/core/stock/schemas';
import type { Stocktake, StocktakeSummary } from '@domkrat/core/stock/stocktakeSchemas';

export function buildListMovementsRequest(
  itemId: string,
  limit?: number,
): ListRequest<StockMovement> {
  return buildRequest(stockEndpoints.listMovements, { params: { id: itemId }, query: { limit } });
}

export function buildListLotsRequest(itemId: string): ReadRequest<StockLot[]> {
  return buildRequest(stockEndpoints.listLots, { params: { id: itemId } });
}

export function buildListPriceChangesRequest(itemId: string): ListRequest<PriceChange> {
  return buildRequest(stockEndpoints.listPriceChanges, { params: { id: itemId }, query: {} });
}

export function buildListStocktakesRequest(): ListRequest<StocktakeSummary> {
  return buildRequest(stockEndpoints.listStocktakes, { query: {} });
}

export function buildGetStocktakeRequest(id: string): ReadRequest<Stocktake> {
  return buildRequest(stockEndpoints.getStocktake, { params: { id } });
}
