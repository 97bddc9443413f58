import { financeEndpoints } from '@domkrat/core/finance/endpoints';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../../http/defineRoute';
import { createExpense } from './createExpense';
import { getExpense, listExpenseCategories, listExpensePage } from './queries';
import { reverseExpense } from './reverseExpense';

export const expenseRoutes = [
  defineListRoute({
    ...financeEndpoints.listExpenses,
    summary: "List a period's expenses and their reversals, newest first",
    permission: 'finance.view',
    list: (context, { query }) => listExpensePage(context, query),
  }),

  defineReadRoute({
    ...financeEndpoints.getExpense,
    summary: 'Get an expense',
    permission: 'finance.view',
    read: (context, { params }) => getExpense(context, params.id),
  }),

  defineReadRoute({
    ...financeEndpoints.listExpenseCategories,
    summary: 'List the used and the default expense categories',
    permission: 'finance.view',
    read: listExpenseCategories,
  }),

  defineWriteRoute({
    ...financeEndpoints.createExpense,
    summary: 'Record an expense, from the till or outside it',
    permission: 'finance.view',
    write: (context, { body }) => createExpense(context, body),
    read: getExpense,
  }),

  defineWriteRoute({
    ...financeEndpoints.reverseExpense,
    summary: 'Reverse an expense',
    permission: 'finance.view',
    write: (context, { params }) => reverseExpense(context, params.id),
    read: getExpense,
  }),
];
