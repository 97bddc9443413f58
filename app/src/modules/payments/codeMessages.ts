import type { PaymentResponseCode } from '@domkrat/core/payments/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const paymentCodeMessages: CodeMessages<PaymentResponseCode> = {};
