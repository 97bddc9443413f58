import { financeEndpoints } from '@domkrat/core/finance/endpoints';
import { payrollEndpoints } from '@domkrat/core/payroll/endpoints';
import { defineListRoute, defineProtectedRoute, defineReadRoute } from '../../http/defineRoute';
import { sendWorkbook } from '../../spreadsheets/writeWorkbook';
import { getBalances } from './analytics/balances';
import { listMechanicOutputs } from './analytics/mechanicOutputs';
import { getRecommendationTotals } from './analytics/recommendationTotals';
import { getSalesSummary } from './analytics/salesSummary';
import { listTopSales } from './analytics/topSales';
import { listCashFlowEntries } from './cashFlowEntries';
import { listCategoryTotals } from './expenses/queries';
import { buildAccountantSheets } from './export/accountantSheets';
import { getFinanceReport } from './financeReport';
import { countUnassignedLines, listUnassignedLines } from './unassignedLines';
import { countUnknownCosts, listUnknownCostItems, listUnknownCostLines } from './unknownCosts';

export const reportRoutes = [
  defineReadRoute({
    ...financeEndpoints.getFinanceReport,
    summary: 'Get profit and cash flow for a period, each of its days and the previous period',
    permission: 'finance.view',
    read: (context, { query }) => getFinanceReport(context, query),
  }),

  defineReadRoute({
    ...financeEndpoints.listCashFlowEntries,
    summary: "List the entries of one day's cash flow, newest first",
    permission: 'finance.view',
    read: (context, { query }) => listCashFlowEntries(context, query.date),
  }),

  defineReadRoute({
    ...financeEndpoints.listCategoryTotals,
    summary: "List a period's expense totals by category",
    permission: 'finance.view',
    read: (context, { query }) => listCategoryTotals(context, query),
  }),

  defineReadRoute({
    ...financeEndpoints.getSalesSummary,
    summary: 'Get the average order, sales by kind, revenue by method and client counts',
    permission: 'finance.view',
    read: (context, { query }) => getSalesSummary(context, query),
  }),

  defineReadRoute({
    ...financeEndpoints.getRecommendationTotals,
    summary: "Get the count and the amount of a period's recommendations by status",
    permission: 'finance.view',
    read: (context, { query }) => getRecommendationTotals(context, query),
  }),

  defineReadRoute({
    ...financeEndpoints.listTopSales,
    summary: 'List the five services or goods with the largest margin',
    permission: 'finance.view',
    read: (context, { query }) => listTopSales(context, query),
  }),

  defineReadRoute({
    ...financeEndpoints.listMechanicOutputs,
    summary: "List each mechanic's output and workload",
    permission: 'finance.view',
    read: (context, { query }) => listMechanicOutputs(context, query),
  }),

  defineReadRoute({
    ...financeEndpoints.getBalances,
    summary: 'Get the current client debt, supplier debt and stock value',
    permission: 'finance.view',
    read: getBalances,
  }),

  defineReadRoute({
    ...financeEndpoints.countUnknownCosts,
    summary: 'Count the sold lines and the items whose cost is unknown',
    permission: 'finance.view',
    read: (context, { query }) => countUnknownCosts(context, query),
  }),

  defineListRoute({
    ...financeEndpoints.listUnknownCostLines,
    summary: 'List the lines handed over in a period whose cost is unknown, newest first',
    permission: 'finance.view',
    list: (context, { query }) => listUnknownCostLines(context, query),
  }),

  defineListRoute({
    ...financeEndpoints.listUnknownCostItems,
    summary: 'List the items in stock or written off whose cost is unknown, by descending price',
    permission: 'finance.view',
    list: (context, { query }) => listUnknownCostItems(context, query),
  }),

  defineReadRoute({
    ...payrollEndpoints.countUnassignedLines,
    summary: 'Count the lines handed over in a period whose pay went to nobody',
    permission: ['finance.view', 'payroll.manage'],
    read: (context, { query }) => countUnassignedLines(context, query),
  }),

  defineListRoute({
    ...payrollEndpoints.listUnassignedLines,
    summary: 'List the lines handed over in a period whose pay went to nobody, newest first',
    permission: ['finance.view', 'payroll.manage'],
    list: (context, { query }) => listUnassignedLines(context, query),
  }),

  defineProtectedRoute({
    ...financeEndpoints.exportReport,
    summary: "Download a period's payments, expenses and payroll as XLSX",
    permission: 'finance.view',
    async respond(context, { query, response }) {
      const fileName = `finance-${query.start_date}-${query.end_date}.xlsx`;
      await sendWorkbook(context, response, fileName, () => buildAccountantSheets(context, query));
    },
  }),
];
