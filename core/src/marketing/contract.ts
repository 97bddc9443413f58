import type { ModuleContract } from '../api/moduleContract';
import { reviewSchema } from './schemas';

export const marketingContract = {
  responseCodes: ['review_before_handover', 'review_exists', 'review_not_editable'],
  syncedTables: { reviews: reviewSchema },
} as const satisfies ModuleContract;

export type MarketingResponseCode = (typeof marketingContract.responseCodes)[number];
