import { reviewSchema } from './schemas';

export type MarketingResponseCode = 'review_before_handover' | 'review_exists';

export const marketingSyncedTables = { reviews: reviewSchema };
