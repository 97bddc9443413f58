import { recommendationEndpoints } from '@domkrat/core/recommendations/endpoints';
import { defineWriteRoute } from '../../http/defineRoute';
import { getRecommendation } from './queries';
import { removeRecommendation } from './removeRecommendation';

export const recommendationRoutes = [
  defineWriteRoute({
    ...recommendationEndpoints.removeRecommendation,
    summary: 'Remove a pending or declined recommendation',
    permission: 'orders.edit',
    write: (context, { params }) => removeRecommendation(context, params.id),
    read: getRecommendation,
  }),
];
