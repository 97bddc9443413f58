import type { CreateExpenseInput } from '@domkrat/core/finance/expenseSchemas';
import { omit } from 'es-toolkit';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildCreateExpenseRequest(input: CreateExpenseInput): OnlineWriteRequest {
  // The server dates a till expense, so that a request resent after midnight is still valid.
  const body = input.payment_source === 'till' ? omit(input, ['date']) : input;
  return { method: 'post', path: '/expenses', body };
}

export function buildReverseExpenseRequest(expenseId: string): OnlineWriteRequest {
  return { method: 'post', path: `/expenses/${expenseId}/reverse` };
}
