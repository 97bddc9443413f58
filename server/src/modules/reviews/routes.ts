import { marketingEndpoints } from '@domkrat/core/marketing/endpoints';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { getMapLinks, saveMapLinks } from './mapLinks';
import { markReviewHandled } from './markReviewHandled';
import { createReview, deleteReview, replaceReview } from './privateReviews';
import { getReview, getReviewSummary, listReviews } from './queries';

export const reviewRoutes = [
  defineListRoute({
    ...marketingEndpoints.listReviews,
    summary: 'List reviews, newest first',
    permission: 'marketing.manage',
    list: (context, { query }) => listReviews(context, query),
  }),

  defineReadRoute({
    ...marketingEndpoints.getReviewSummary,
    summary: 'Get the average rating and the distribution of ratings',
    permission: 'marketing.manage',
    read: (context, { query }) => getReviewSummary(context, query),
  }),

  defineWriteRoute({
    ...marketingEndpoints.createReview,
    summary: 'Enter a review from another source',
    permission: 'marketing.manage',
    write: (context, { body }) => createReview(context, body),
    read: getReview,
  }),

  defineReadRoute({
    ...marketingEndpoints.getReview,
    summary: 'Get a review',
    permission: 'marketing.manage',
    read: (context, { params }) => getReview(context, params.id),
  }),

  defineWriteRoute({
    ...marketingEndpoints.replaceReview,
    summary: 'Correct a review that an employee entered',
    permission: 'marketing.manage',
    write: (context, { params, body }) => replaceReview(context, params.id, body),
    read: getReview,
  }),

  defineWriteRoute({
    ...marketingEndpoints.deleteReview,
    summary: 'Delete a review that an employee entered',
    permission: 'marketing.manage',
    write: (context, { params }) => deleteReview(context, params.id),
    read: (_context, id) => ({ id }),
  }),

  defineWriteRoute({
    ...marketingEndpoints.markReviewHandled,
    summary: 'Mark a review as handled, with a note',
    permission: 'marketing.manage',
    write: (context, { params, body }) => markReviewHandled(context, params.id, body.note),
    read: getReview,
  }),

  defineReadRoute({
    ...marketingEndpoints.getMapLinks,
    summary: "Get the links to the shop's map listings",
    permission: ['marketing.manage', 'settings.manage'],
    read: getMapLinks,
  }),

  defineWriteRoute({
    ...marketingEndpoints.saveMapLinks,
    summary: "Replace the links to the shop's map listings",
    permission: ['marketing.manage', 'settings.manage'],
    write: (context, { body }) => saveMapLinks(context, body),
    read: getMapLinks,
  }),
];
