import type { CatalogueResponseCode } from '@domkrat/core/catalogue/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const catalogueCodeMessages: CodeMessages<CatalogueResponseCode> = {};
