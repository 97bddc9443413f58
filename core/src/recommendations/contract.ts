import { recommendationSchema } from './schemas';

export type RecommendationResponseCode = 'recommendation_closed';

export const recommendationSyncedTables = { recommendations: recommendationSchema };
