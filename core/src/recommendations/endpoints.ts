import type { Endpoints } from '../api/endpoint';
import { deletionSchema } from '../orders/inputSchemas';
import {
  answerRecommendationSchema,
  createRecommendationSchema,
  recommendationSchema,
  updateRecommendationSchema,
} from './schemas';

export const recommendationEndpoints = {
  createRecommendation: {
    method: 'post',
    path: '/recommendations',
    envelope: 'write',
    body: createRecommendationSchema,
    response: recommendationSchema,
  },
  updateRecommendation: {
    method: 'patch',
    path: '/recommendations/:id',
    envelope: 'write',
    body: updateRecommendationSchema,
    response: recommendationSchema,
  },
  removeRecommendation: {
    method: 'delete',
    path: '/recommendations/:id',
    envelope: 'write',
    body: deletionSchema,
    response: recommendationSchema,
  },
  answerRecommendation: {
    method: 'post',
    path: '/recommendations/:id/answer',
    envelope: 'write',
    body: answerRecommendationSchema,
    response: recommendationSchema,
  },
} as const satisfies Endpoints;
