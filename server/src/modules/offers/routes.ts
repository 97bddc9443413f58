import { inspectionEndpoints } from '@domkrat/core/inspections/endpoints';
import { recommendationEndpoints } from '@domkrat/core/recommendations/endpoints';
import { defineWriteRoute } from '../../http/defineRoute';
import { getRecommendation } from '../recommendations/queries';
import { answerRecommendation } from './answerRecommendation';
import { assertOfferPermitted } from './assertOfferPermitted';
import { createRecommendation } from './createRecommendation';
import { recommendFinding } from './recommendFinding';
import { updateRecommendation } from './updateRecommendation';

export const offerRoutes = [
  defineWriteRoute({
    ...recommendationEndpoints.createRecommendation,
    summary: 'Recommend a service or a part',
    permission: 'orders.edit',
    write: (context, { body }) => createRecommendation(context, body),
    read: getRecommendation,
  }),

  defineWriteRoute({
    ...inspectionEndpoints.recommendFinding,
    summary: "Create the one recommendation of an inspection's finding",
    permission: 'orders.edit',
    write: (context, { params, body }) => recommendFinding(context, params.id, body),
    read: getRecommendation,
  }),

  defineWriteRoute({
    ...recommendationEndpoints.updateRecommendation,
    summary: 'Change a pending or declined recommendation',
    permission: 'orders.edit',
    write: (context, { params, body }) => updateRecommendation(context, params.id, body),
    read: getRecommendation,
  }),

  defineWriteRoute({
    ...recommendationEndpoints.answerRecommendation,
    summary: "Record the client's answer; an approval adds the order line",
    permission: 'orders.edit',
    async write(context, { params, body }) {
      const recommendation = await getRecommendation(context, params.id);
      if (body.offer && body.answer === 'approved') {
        await assertOfferPermitted(
          context,
          recommendation.order_id,
          body.offer,
          recommendation.offer,
        );
      }

      await answerRecommendation(context, recommendation, body);
      return recommendation.id;
    },
    read: getRecommendation,
  }),
];
