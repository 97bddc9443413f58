import {
  createReviewSchema,
  handleReviewSchema,
  mapLinksSchema,
  reviewFilterSchema,
  reviewListQuerySchema,
  reviewSchema,
  reviewSummarySchema,
} from '@domkrat/core/marketing/schemas';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { createReview } from './createReview';
import { getMapLinks, saveMapLinks } from './mapLinks';
import { markReviewHandled } from './markReviewHandled';
import { getReview, getReviewSummary, listReviews } from './reviewQueries';

export const reviewRoutes = [
  defineListRoute({
    path: '/reviews',
    summary: 'List reviews, newest first',
    permission: 'marketing.manage',
    query: reviewListQuerySchema,
    response: reviewSchema,
    list: (context, { query }) => listReviews(context, query),
  }),

  defineReadRoute({
    path: '/reviews/summary',
    summary: 'Get the average rating and the distribution of ratings',
    permission: 'marketing.manage',
    query: reviewFilterSchema,
    response: reviewSummarySchema,
    read: (context, { query }) => getReviewSummary(context, query),
  }),

  defineWriteRoute({
    method: 'post',
    path: '/reviews',
    summary: 'Enter a review from another source',
    permission: 'marketing.manage',
    body: createReviewSchema,
    response: reviewSchema,
    write: (context, { body }) => createReview(context, body),
    read: getReview,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/reviews/:id/mark-handled',
    summary: 'Mark a review as handled, with a note',
    permission: 'marketing.manage',
    body: handleReviewSchema,
    response: reviewSchema,
    write: (context, { params, body }) => markReviewHandled(context, params.id, body.note),
    read: getReview,
  }),

  defineReadRoute({
    path: '/map-links',
    summary: "Get the links to the shop's map listings",
    permission: ['marketing.manage', 'settings.manage'],
    response: mapLinksSchema,
    read: getMapLinks,
  }),

  defineWriteRoute({
    method: 'put',
    path: '/map-links',
    summary: "Replace the links to the shop's map listings",
    permission: ['marketing.manage', 'settings.manage'],
    body: mapLinksSchema,
    response: mapLinksSchema,
    write: (context, { body }) => saveMapLinks(context, body),
    read: getMapLinks,
  }),
];
