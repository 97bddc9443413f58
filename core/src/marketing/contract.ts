import type { ModuleContract } from '../api/moduleContract';
import { reviewSchema } from './schemas';

export const marketingContract = {
  responseCodes: ['review_before_handover', 'review_exists'],
  syncedTables: { reviews: reviewSchema },
} as const satisfies ModuleContract;

export type MarketingResponseCode = (typeof marketingContract.responseCodes)[number];
