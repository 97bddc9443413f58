import type { FiscalResponseCode } from '@domkrat/core/fiscal/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const fiscalCodeMessages: CodeMessages<FiscalResponseCode> = {};
