import type { ImportResponseCode } from '@domkrat/core/imports/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const importCodeMessages: CodeMessages<ImportResponseCode> = {};
