import type { ModuleContract } from '../api/moduleContract';
import { recommendationSchema } from './schemas';

export const recommendationContract = {
  responseCodes: ['recommendation_closed'],
  syncedTables: { recommendations: recommendationSchema },
} as const satisfies ModuleContract;

export type RecommendationResponseCode = (typeof recommendationContract.responseCodes)[number];
