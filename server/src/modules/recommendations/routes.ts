import { deletionSchema } from '@domkrat/core/orders/inputSchemas';
import {
  answerRecommendationSchema,
  createRecommendationSchema,
  recommendationSchema,
  updateRecommendationSchema,
} from '@domkrat/core/recommendations/schemas';
import { defineWriteRoute } from '../../http/defineRoute';
import { answerRecommendation } from './answerRecommendation';
import { createRecommendation } from './createRecommendation';
import { getRecommendation } from './queries';
import { assertOfferPermitted } from './recommendationChecks';
import { removeRecommendation } from './removeRecommendation';
import { updateRecommendation } from './updateRecommendation';

export const recommendationRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/recommendations',
    summary: 'Recommend a service or a part',
    permission: 'orders.edit',
    body: createRecommendationSchema,
    response: recommendationSchema,
    write: (context, { body }) => createRecommendation(context, body),
    read: getRecommendation,
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/recommendations/:id',
    summary: 'Change a pending or declined recommendation',
    permission: 'orders.edit',
    body: updateRecommendationSchema,
    response: recommendationSchema,
    write: (context, { params, body }) => updateRecommendation(context, params.id, body),
    read: getRecommendation,
  }),

  defineWriteRoute({
    method: 'delete',
    path: '/recommendations/:id',
    summary: 'Remove a pending or declined recommendation',
    permission: 'orders.edit',
    body: deletionSchema,
    response: recommendationSchema,
    write: (context, { params }) => removeRecommendation(context, params.id),
    read: getRecommendation,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/recommendations/:id/answer',
    summary: "Record the client's answer; an approval adds the order line",
    permission: 'orders.edit',
    body: answerRecommendationSchema,
    response: recommendationSchema,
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
