import type { FinanceResponseCode } from '@domkrat/core/finance/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const financeCodeMessages: CodeMessages<FinanceResponseCode> = {};
