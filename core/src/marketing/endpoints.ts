import type { Endpoints } from '../api/endpoint';
import { pageQuerySchema } from '../api/envelope';
import {
  createReviewSchema,
  deletedReviewSchema,
  handleReviewSchema,
  mapLinksSchema,
  reviewFilterSchema,
  reviewListQuerySchema,
  reviewSchema,
  reviewSummarySchema,
} from './schemas';
import {
  campaignDetailSchema,
  campaignSchema,
  createCampaignSchema,
  winbackClientSchema,
  winbackSelectionSchema,
  winbackSettingsSchema,
} from './winbackSchemas';

export const marketingEndpoints = {
  listReviews: {
    method: 'get',
    path: '/reviews',
    envelope: 'list',
    query: reviewListQuerySchema,
    response: reviewSchema,
  },
  getReviewSummary: {
    method: 'get',
    path: '/reviews/summary',
    envelope: 'data',
    query: reviewFilterSchema,
    response: reviewSummarySchema,
  },
  createReview: {
    method: 'post',
    path: '/reviews',
    envelope: 'write',
    body: createReviewSchema,
    response: reviewSchema,
  },
  getReview: {
    method: 'get',
    path: '/reviews/:id',
    envelope: 'data',
    response: reviewSchema,
  },
  replaceReview: {
    method: 'put',
    path: '/reviews/:id',
    envelope: 'write',
    body: createReviewSchema,
    response: reviewSchema,
  },
  deleteReview: {
    method: 'delete',
    path: '/reviews/:id',
    envelope: 'write',
    response: deletedReviewSchema,
  },
  markReviewHandled: {
    method: 'post',
    path: '/reviews/:id/mark-handled',
    envelope: 'write',
    body: handleReviewSchema,
    response: reviewSchema,
  },
  getMapLinks: {
    method: 'get',
    path: '/map-links',
    envelope: 'data',
    response: mapLinksSchema,
  },
  saveMapLinks: {
    method: 'put',
    path: '/map-links',
    envelope: 'write',
    body: mapLinksSchema,
    response: mapLinksSchema,
  },
  listWinbackClients: {
    method: 'get',
    path: '/winback/clients',
    envelope: 'list',
    query: pageQuerySchema,
    response: winbackClientSchema,
  },
  getWinbackSelection: {
    method: 'get',
    path: '/winback/selection',
    envelope: 'data',
    response: winbackSelectionSchema,
  },
  saveWinbackSettings: {
    method: 'put',
    path: '/winback/settings',
    envelope: 'write',
    body: winbackSettingsSchema,
    response: winbackSettingsSchema,
  },
  createCampaign: {
    method: 'post',
    path: '/winback/campaigns',
    envelope: 'write',
    body: createCampaignSchema,
    response: campaignDetailSchema,
  },
  listCampaigns: {
    method: 'get',
    path: '/winback/campaigns',
    envelope: 'list',
    query: pageQuerySchema,
    response: campaignSchema,
  },
  getCampaignDetail: {
    method: 'get',
    path: '/winback/campaigns/:id',
    envelope: 'data',
    response: campaignDetailSchema,
  },
} as const satisfies Endpoints;
