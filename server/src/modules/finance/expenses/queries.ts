import type { ListResponse } from '@domkrat/core/api/envelope';
import { addMonths } from '@domkrat/core/common/localTime';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import {
  DEFAULT_EXPENSE_CATEGORIES,
  type CategoryTotal,
  type ExpenseListQuery,
} from '@domkrat/core/finance/expenseSchemas';
import { and, count, desc, gt, isNull, ne } from 'drizzle-orm';
import { union } from 'es-toolkit';
import { getToday, type TenantContext } from '../../../context';
import { sumValues } from '../../../database/conditions';
import { createPagination } from '../../../database/pagination';
import { getRowById } from '../../../database/rowsById';
import { expenses, type ExpenseRow } from '../../../database/schema/finance';
import { matchDateRange } from '../rangeConditions';

export function getExpense(context: TenantContext, id: string): Promise<ExpenseRow> {
  return getRowById(context, expenses, id);
}

export async function listExpensePage(
  context: TenantContext,
  query: ExpenseListQuery,
): Promise<ListResponse<ExpenseRow>> {
  const pagination = createPagination(query, expenses.date, expenses.sequence);
  const rows = await context.database
    .select()
    .from(expenses)
    .where(and(matchDateRange(context, expenses, query), pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(rows);
}

/** Returns the categories with a non-zero total, largest first. */
export function listCategoryTotals(
  context: TenantContext,
  range: DateRange,
): Promise<CategoryTotal[]> {
  const amount = sumValues(expenses.amount);

  return context.database
    .select({ category: expenses.category, amount })
    .from(expenses)
    .where(matchDateRange(context, expenses, range))
    .groupBy(expenses.category)
    .having(ne(amount, 0))
    .orderBy(desc(amount), expenses.category);
}

/** Returns the categories of the last 12 months, most used first, and then the default ones. */
export async function listExpenseCategories(context: TenantContext): Promise<string[]> {
  const today = getToday(context);
  const lastYear = { start_date: addMonths(today, -12), end_date: today };

  const rows = await context.database
    .select({ category: expenses.category })
    .from(expenses)
    .where(
      and(
        matchDateRange(context, expenses, lastYear),
        gt(expenses.amount, 0),
        isNull(expenses.reversed_at),
      ),
    )
    .groupBy(expenses.category)
    .orderBy(desc(count()), expenses.category);

  const usedCategories = rows.map(({ category }) => category);
  return union(usedCategories, DEFAULT_EXPENSE_CATEGORIES);
}
