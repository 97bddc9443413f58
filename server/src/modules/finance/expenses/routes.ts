import {
  createExpenseSchema,
  expenseListQuerySchema,
  expenseSchema,
} from '@domkrat/core/finance/expenseSchemas';
import { z } from 'zod';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../../http/defineRoute';
import { createExpense } from './createExpense';
import { getExpense, listExpenseCategories, listExpensePage } from './queries';
import { reverseExpense } from './reverseExpense';

export const expenseRoutes = [
  defineListRoute({
    path: '/expenses',
    summary: "List a period's expenses and their reversals, newest first",
    permission: 'finance.view',
    query: expenseListQuerySchema,
    response: expenseSchema,
    list: (context, { query }) => listExpensePage(context, query),
  }),

  defineReadRoute({
    path: '/expenses/:id',
    summary: 'Get an expense',
    permission: 'finance.view',
    response: expenseSchema,
    read: (context, { params }) => getExpense(context, params.id),
  }),

  defineReadRoute({
    path: '/expense-categories',
    summary: 'List the used and the default expense categories',
    permission: 'finance.view',
    response: z.array(z.string()),
    read: listExpenseCategories,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/expenses',
    summary: 'Record an expense, from the till or outside it',
    permission: 'finance.view',
    body: createExpenseSchema,
    response: expenseSchema,
    write: (context, { body }) => createExpense(context, body),
    read: getExpense,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/expenses/:id/reverse',
    summary: 'Reverse an expense',
    permission: 'finance.view',
    response: expenseSchema,
    write: (context, { params }) => reverseExpense(context, params.id),
    read: getExpense,
  }),
];
