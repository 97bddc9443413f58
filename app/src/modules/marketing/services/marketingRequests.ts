import {
  buildRequest,
  type ListRequest,
  type ReadRequest,
  type WriteRequest,
} from '@domkrat/core/api/buildRequest';
import { marketingEndpoints } from '@domkrat/core/marketing/endpoints';
import type {
  CreateReviewInput,
  MapLinks,
  Review,
  ReviewFilter,
  ReviewSummary,
} from '@domkrat/core/marketing/schemas';
import type {
  Campaign,
  CampaignDetail,
  CampaignTemplate,
  WinbackClient,
  WinbackSelection,
} from '@domkrat/core/marketing/winbackSchemas';
import type { TyreSeason } from '@domkrat/core/tyreStorage/schemas';

const CAMPAIGN_PAGE_SIZE = 10;

export function buildListReviewsRequest(filter: ReviewFilter): ListRequest<Review> {
  return buildRequest(marketingEndpoints.listReviews, { query: filter });
}

export function buildGetReviewSummaryRequest(filter: ReviewFilter): ReadRequest<ReviewSummary> {
  return buildRequest(marketingEndpoints.getReviewSummary, { query: filter });
}

export function buildCreateReviewRequest(body: CreateReviewInput): WriteRequest {
  return buildRequest(marketingEndpoints.createReview, { body });
}

export function buildGetReviewRequest(id: string): ReadRequest<Review> {
  return buildRequest(marketingEndpoints.getReview, { params: { id } });
}

export function buildReplaceReviewRequest(id: string, body: CreateReviewInput): WriteRequest {
  return buildRequest(marketingEndpoints.replaceReview, { params: { id }, body });
}

export function buildDeleteReviewRequest(id: string): WriteRequest {
  return buildRequest(marketingEndpoints.deleteReview, { params: { id } });
}

export function buildMarkHandledRequest(reviewId: string, note: string): WriteRequest {
  return buildRequest(marketingEndpoints.markReviewHandled, {
    params: { id: reviewId },
    body: { note },
  });
}

export function buildGetMapLinksRequest(): ReadRequest<MapLinks> {
  return buildRequest(marketingEndpoints.getMapLinks, {});
}

export function buildSaveMapLinksRequest(body: MapLinks): WriteRequest {
  return buildRequest(marketingEndpoints.saveMapLinks, { body });
}

export function buildListWinbackClientsRequest(): ListRequest<WinbackClient> {
  return buildRequest(marketingEndpoints.listWinbackClients, { query: {} });
}

export function buildGetWinbackSelectionRequest(): ReadRequest<WinbackSelection> {
  return buildRequest(marketingEndpoints.getWinbackSelection, {});
}

export function buildGetTyreSelectionRequest(season: TyreSeason): ReadRequest<WinbackSelection> {
  return buildRequest(marketingEndpoints.getTyreSelection, { query: { season } });
}

export function buildSaveWinbackDaysRequest(dayCount: number): WriteRequest {
  return buildRequest(marketingEndpoints.saveWinbackSettings, { body: { winback_days: dayCount } });
}

export function buildListCampaignsRequest(): ListRequest<Campaign> {
  return buildRequest(marketingEndpoints.listCampaigns, { query: { limit: CAMPAIGN_PAGE_SIZE } });
}

export function buildGetCampaignRequest(id: string): ReadRequest<CampaignDetail> {
  return buildRequest(marketingEndpoints.getCampaignDetail, { params: { id } });
}

export function buildCreateCampaignRequest(
  template: CampaignTemplate,
  clientIds: string[],
): WriteRequest<Campaign> {
  return buildRequest(marketingEndpoints.createCampaign, {
    body: { template, client_ids: clientIds },
  });
}
