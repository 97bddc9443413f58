import type { SupplierResponseCode } from '@domkrat/core/suppliers/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const supplierCodeMessages: CodeMessages<SupplierResponseCode> = {};
