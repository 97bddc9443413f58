import { recommendationEndpoints } from '@domkrat/core/recommendations/endpoints';
import { defineWriteRoute } from '../../http/defineRoute';
import { answerRecommendation } from './answerRecommendation';
import { createRecommendation } from './createRecommendation';
import { getRecommendation } from './queries';
import { assertOfferPermitted } from './recommendationChecks';
import { removeRecommendation } from './removeRecommendation';
import { updateRecommendation } from './updateRecommendation';

export const recommendationRoutes = [
  defineWriteRoute({
    ...recommendationEndpoints.createRecommendation,
    summary: 'Recommend a service or a part',
    permission: 'orders.edit',
    write: (context, { body }) => createRecommendation(context, body),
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
    ...recommendationEndpoints.removeRecommendation,
    summary: 'Remove a pending or declined recommendation',
    permission: 'orders.edit',
    write: (context, { params }) => removeRecommendation(context, params.id),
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
