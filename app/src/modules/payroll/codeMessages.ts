import type { PayrollResponseCode } from '@domkrat/core/payroll/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const payrollCodeMessages: CodeMessages<PayrollResponseCode> = {};
