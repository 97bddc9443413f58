import type { OrderResponseCode } from '@domkrat/core/orders/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const orderCodeMessages: CodeMessages<OrderResponseCode> = {};
