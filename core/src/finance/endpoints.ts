import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import { pageQuerySchema } from '../api/envelope';
import { localDateSchema } from '../common/fieldSchemas';
import {
  balancesSchema,
  mechanicOutputSchema,
  recommendationTotalsSchema,
  salesSummarySchema,
  topSaleSchema,
  topSalesQuerySchema,
} from './analyticsSchemas';
import { dateRangeSchema } from './dateRanges';
import {
  categoryTotalSchema,
  createExpenseSchema,
  expenseListQuerySchema,
  expenseSchema,
} from './expenseSchemas';
import {
  cashFlowEntrySchema,
  financeReportQuerySchema,
  financeReportSchema,
} from './reportSchemas';
import {
  unknownCostCountsSchema,
  unknownCostItemSchema,
  unknownCostLineQuerySchema,
  unknownCostLineSchema,
} from './unknownCostSchemas';

export const financeEndpoints = {
  getFinanceReport: {
    method: 'get',
    path: '/reports/finance',
    envelope: 'data',
    query: financeReportQuerySchema,
    response: financeReportSchema,
  },
  listCashFlowEntries: {
    method: 'get',
    path: '/reports/cash-flow-entries',
    envelope: 'data',
    query: z.object({ date: localDateSchema }),
    response: z.array(cashFlowEntrySchema),
  },
  listCategoryTotals: {
    method: 'get',
    path: '/reports/expenses',
    envelope: 'data',
    query: dateRangeSchema,
    response: z.array(categoryTotalSchema),
  },
  getSalesSummary: {
    method: 'get',
    path: '/reports/sales',
    envelope: 'data',
    query: dateRangeSchema,
    response: salesSummarySchema,
  },
  getRecommendationTotals: {
    method: 'get',
    path: '/reports/recommendations',
    envelope: 'data',
    query: dateRangeSchema,
    response: recommendationTotalsSchema,
  },
  listTopSales: {
    method: 'get',
    path: '/reports/top-sales',
    envelope: 'data',
    query: topSalesQuerySchema,
    response: z.array(topSaleSchema),
  },
  listMechanicOutputs: {
    method: 'get',
    path: '/reports/mechanics',
    envelope: 'data',
    query: dateRangeSchema,
    response: z.array(mechanicOutputSchema),
  },
  getBalances: {
    method: 'get',
    path: '/reports/balances',
    envelope: 'data',
    response: balancesSchema,
  },
  countUnknownCosts: {
    method: 'get',
    path: '/reports/unknown-costs',
    envelope: 'data',
    query: dateRangeSchema,
    response: unknownCostCountsSchema,
  },
  listUnknownCostLines: {
    method: 'get',
    path: '/reports/unknown-costs/lines',
    envelope: 'list',
    query: unknownCostLineQuerySchema,
    response: unknownCostLineSchema,
  },
  listUnknownCostItems: {
    method: 'get',
    path: '/reports/unknown-costs/items',
    envelope: 'list',
    query: pageQuerySchema,
    response: unknownCostItemSchema,
  },
  exportReport: {
    method: 'get',
    path: '/reports/export',
    envelope: 'none',
    query: dateRangeSchema,
  },
  listExpenses: {
    method: 'get',
    path: '/expenses',
    envelope: 'list',
    query: expenseListQuerySchema,
    response: expenseSchema,
  },
  getExpense: {
    method: 'get',
    path: '/expenses/:id',
    envelope: 'data',
    response: expenseSchema,
  },
  listExpenseCategories: {
    method: 'get',
    path: '/expense-categories',
    envelope: 'data',
    response: z.array(z.string()),
  },
  createExpense: {
    method: 'post',
    path: '/expenses',
    envelope: 'write',
    body: createExpenseSchema,
    response: expenseSchema,
  },
  reverseExpense: {
    method: 'post',
    path: '/expenses/:id/reverse',
    envelope: 'write',
    response: expenseSchema,
  },
} as const satisfies Endpoints;
