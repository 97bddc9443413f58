import {
  buildRequest,
  type ListRequest,
  type ReadRequest,
  type WriteRequest,
} from '@domkrat/core/api/buildRequest';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { financeEndpoints } from '@domkrat/core/finance/endpoints';
import type { CreateExpenseInput, Expense } from '@domkrat/core/finance/expenseSchemas';
import { omit } from 'es-toolkit';

export function buildListExpensesRequest(range: DateRange): ListRequest<Expense> {
  return buildRequest(financeEndpoints.listExpenses, { query: range });
}

export function buildGetExpenseRequest(id: string): ReadRequest<Expense> {
  return buildRequest(financeEndpoints.getExpense, { params: { id } });
}

export function buildListExpenseCategoriesRequest(): ReadRequest<string[]> {
  return buildRequest(financeEndpoints.listExpenseCategories, {});
}

export function buildCreateExpenseRequest(input: CreateExpenseInput): WriteRequest<Expense> {
  // The server dates a till expense, so that a request resent after midnight is still valid.
  const body = input.payment_source === 'till' ? omit(input, ['date']) : input;

  return buildRequest(financeEndpoints.createExpense, { body });
}

export function buildReverseExpenseRequest(id: string): WriteRequest {
  return buildRequest(financeEndpoints.reverseExpense, { params: { id } });
}
