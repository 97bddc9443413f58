import type { MarketingResponseCode } from '@domkrat/core/marketing/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const marketingCodeMessages: CodeMessages<MarketingResponseCode> = {};
