import {
  createPayEntrySchema,
  payEntrySchema,
  payPeriodQuerySchema,
  payrollSummarySchema,
  payslipQuerySchema,
  payslipSchema,
} from '@domkrat/core/payroll/schemas';
import { z } from 'zod';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { confirmPayout } from './confirmPayout';
import { createPayEntry } from './createPayEntry';
import { getPayEntry, getPayslip, listPayrollSummaries } from './queries';
import { reversePayEntry } from './reversePayEntry';

export const payrollRoutes = [
  defineReadRoute({
    path: '/payroll',
    summary: 'List the pay balance of each employee for a period',
    permission: 'payroll.manage',
    query: payPeriodQuerySchema,
    response: z.array(payrollSummarySchema),
    read: (context, { query }) => listPayrollSummaries(context, query.period),
  }),

  defineReadRoute({
    path: '/payroll/:employee_id',
    summary: "Get a period's entries and balance: the caller's own, or any with payroll.manage",
    permission: 'authenticated',
    query: payslipQuerySchema,
    response: payslipSchema,
    read: (context, { params, query }) => getPayslip(context, params.employee_id, query),
  }),

  defineWriteRoute({
    method: 'post',
    path: '/pay-entries',
    summary: 'Record a bonus, a fine, an advance or a salary payout',
    permission: 'payroll.manage',
    body: createPayEntrySchema,
    response: payEntrySchema,
    write: (context, { body }) => createPayEntry(context, body),
    read: getPayEntry,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/pay-entries/:id/confirm',
    summary: 'Confirm a payout as its recipient',
    permission: 'authenticated',
    response: payEntrySchema,
    write: (context, { params }) => confirmPayout(context, params.id),
    read: getPayEntry,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/pay-entries/:id/reverse',
    summary: 'Reverse base pay, a bonus, a fine or a pending payout',
    permission: 'payroll.manage',
    response: payEntrySchema,
    write: (context, { params }) => reversePayEntry(context, params.id),
    read: getPayEntry,
  }),
];
