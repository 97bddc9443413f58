import { localDateSchema } from '@domkrat/core/common/fieldSchemas';
import {
  balancesSchema,
  mechanicOutputSchema,
  salesSummarySchema,
  topSaleSchema,
  topSalesQuerySchema,
} from '@domkrat/core/finance/analyticsSchemas';
import { dateRangeSchema } from '@domkrat/core/finance/dateRanges';
import { categoryTotalSchema } from '@domkrat/core/finance/expenseSchemas';
import {
  cashFlowEntrySchema,
  financeReportQuerySchema,
  financeReportSchema,
} from '@domkrat/core/finance/reportSchemas';
import { z } from 'zod';
import { defineProtectedRoute, defineReadRoute } from '../../http/defineRoute';
import { sendWorkbook } from '../../spreadsheets/writeWorkbook';
import { getBalances } from './analytics/balances';
import { listMechanicOutputs } from './analytics/mechanicOutputs';
import { getSalesSummary } from './analytics/salesSummary';
import { listTopSales } from './analytics/topSales';
import { listCashFlowEntries } from './cashFlowEntries';
import { listCategoryTotals } from './expenses/queries';
import { buildAccountantSheets } from './export/accountantSheets';
import { getFinanceReport } from './financeReport';

export const reportRoutes = [
  defineReadRoute({
    path: '/reports/finance',
    summary: 'Get profit and cash flow for a period, each of its days and the previous period',
    permission: 'finance.view',
    query: financeReportQuerySchema,
    response: financeReportSchema,
    read: (context, { query }) => getFinanceReport(context, query),
  }),

  defineReadRoute({
    path: '/reports/cash-flow-entries',
    summary: "List the entries of one day's cash flow, newest first",
    permission: 'finance.view',
    query: z.object({ date: localDateSchema }),
    response: z.array(cashFlowEntrySchema),
    read: (context, { query }) => listCashFlowEntries(context, query.date),
  }),

  defineReadRoute({
    path: '/reports/expenses',
    summary: "List a period's expense totals by category",
    permission: 'finance.view',
    query: dateRangeSchema,
    response: z.array(categoryTotalSchema),
    read: (context, { query }) => listCategoryTotals(context, query),
  }),

  defineReadRoute({
    path: '/reports/sales',
    summary: 'Get the average order, sales by kind, revenue by method and client counts',
    permission: 'finance.view',
    query: dateRangeSchema,
    response: salesSummarySchema,
    read: (context, { query }) => getSalesSummary(context, query),
  }),

  defineReadRoute({
    path: '/reports/top-sales',
    summary: 'List the five services or goods with the largest margin',
    permission: 'finance.view',
    query: topSalesQuerySchema,
    response: z.array(topSaleSchema),
    read: (context, { query }) => listTopSales(context, query),
  }),

  defineReadRoute({
    path: '/reports/mechanics',
    summary: "List each mechanic's output and workload",
    permission: 'finance.view',
    query: dateRangeSchema,
    response: z.array(mechanicOutputSchema),
    read: (context, { query }) => listMechanicOutputs(context, query),
  }),

  defineReadRoute({
    path: '/reports/balances',
    summary: 'Get the current client debt, supplier debt and stock value',
    permission: 'finance.view',
    response: balancesSchema,
    read: getBalances,
  }),

  defineProtectedRoute({
    method: 'get',
    path: '/reports/export',
    summary: "Download a period's payments, expenses and payroll as XLSX",
    permission: 'finance.view',
    query: dateRangeSchema,
    envelope: 'none',
    async respond(context, { query, response }) {
      const sheets = await buildAccountantSheets(context, query);
      await sendWorkbook(response, `finance-${query.start_date}-${query.end_date}.xlsx`, sheets);
    },
  }),
];
