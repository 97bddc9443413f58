import { payrollEndpoints } from '@domkrat/core/payroll/endpoints';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { confirmPayout } from './confirmPayout';
import { createPayEntry } from './createPayEntry';
import { getPayEntry, getPayslip, listPayrollSummaries } from './queries';
import { reversePayEntry } from './reversePayEntry';

export const payrollRoutes = [
  defineReadRoute({
    ...payrollEndpoints.listPayrollSummaries,
    summary: 'List the pay balance of each employee for a period',
    permission: 'payroll.manage',
    read: (context, { query }) => listPayrollSummaries(context, query.period),
  }),

  defineReadRoute({
    ...payrollEndpoints.getPayslip,
    summary: "Get a period's entries and balance: the caller's own, or any with payroll.manage",
    permission: 'authenticated',
    read: (context, { params, query }) => getPayslip(context, params.employee_id, query),
  }),

  defineWriteRoute({
    ...payrollEndpoints.createPayEntry,
    summary: 'Record a bonus, a fine, an advance or a salary payout',
    permission: 'payroll.manage',
    write: (context, { body }) => createPayEntry(context, body),
    read: getPayEntry,
  }),

  defineWriteRoute({
    ...payrollEndpoints.confirmPayout,
    summary: 'Confirm a payout as its recipient',
    permission: 'authenticated',
    write: (context, { params }) => confirmPayout(context, params.id),
    read: getPayEntry,
  }),

  defineWriteRoute({
    ...payrollEndpoints.reversePayEntry,
    summary: 'Reverse base pay, a bonus, a fine or a pending payout',
    permission: 'payroll.manage',
    write: (context, { params }) => reversePayEntry(context, params.id),
    read: getPayEntry,
  }),
];
