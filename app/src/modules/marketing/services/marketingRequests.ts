import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type { CreateReviewInput, MapLinks } from '@domkrat/core/marketing/schemas';

export function buildCreateReviewRequest(body: CreateReviewInput): WriteRequest {
  return { method: 'post', path: '/reviews', body };
}

export function buildMarkHandledRequest(reviewId: string, note: string): WriteRequest {
  return { method: 'post', path: `/reviews/${reviewId}/mark-handled`, body: { note } };
}

export function buildSaveMapLinksRequest(body: MapLinks): WriteRequest {
  return { method: 'put', path: '/map-links', body };
}

export function buildSaveWinbackDaysRequest(dayCount: number): WriteRequest {
  return { method: 'put', path: '/winback/settings', body: { winback_days: dayCount } };
}

export function buildCreateCampaignRequest(clientIds: string[]): WriteRequest {
  return { method: 'post', path: '/winback/campaigns', body: { client_ids: clientIds } };
}
