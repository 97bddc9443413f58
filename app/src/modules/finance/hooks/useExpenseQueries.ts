import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { DEFAULT_EXPENSE_CATEGORIES, type Expense } from '@domkrat/core/finance/expenseSchemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ServerList, useServerList, useServerQuery } from '../../../api/useServerQuery';
import {
  buildGetExpenseRequest,
  buildListExpenseCategoriesRequest,
  buildListExpensesRequest,
} from '../services/expenseRequests';

export function useExpenseList(range: DateRange): ServerList<Expense> {
  return useServerList(buildListExpensesRequest(range));
}

export function useExpenseQuery(expenseId: string): UseQueryResult<Expense> {
  return useServerQuery(buildGetExpenseRequest(expenseId));
}

/** Returns the default categories until the organisation's own are loaded. */
export function useExpenseCategories(): readonly string[] {
  return useServerQuery(buildListExpenseCategoriesRequest()).data ?? DEFAULT_EXPENSE_CATEGORIES;
}
