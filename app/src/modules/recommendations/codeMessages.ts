import type { RecommendationResponseCode } from '@domkrat/core/recommendations/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const recommendationCodeMessages: CodeMessages<RecommendationResponseCode> = {};
