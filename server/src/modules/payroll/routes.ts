import { payrollEndpoints } from '@domkrat/core/payroll/endpoints';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { getOrderDetail } from '../orders/orderDetails';
import { confirmPayout } from './confirmPayout';
import { correctOrderPay } from './correctOrderPay';
import { createPayEntry } from './createPayEntry';
import { getPayslip } from './getPayslip';
import { getPayEntry, listPayrollSummaries } from './queries';
import { reassignLine } from './reassignLine';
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
    summary: 'Reverse a bonus, a fine or a pending payout',
    permission: 'payroll.manage',
    write: (context, { params }) => reversePayEntry(context, params.id),
    read: getPayEntry,
  }),

  defineWriteRoute({
    ...payrollEndpoints.reassignLine,
    summary: "Change a line's mechanics after the handover, and move its pay and output",
    permission: 'payroll.manage',
    write: (context, { params, body }) => reassignLine(context, params.id, params.line_id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...payrollEndpoints.correctOrderPay,
    summary: "Change an order's advisor or is_mechanic_fault after the handover, and move its pay",
    permission: 'payroll.manage',
    write: (context, { params, body }) => correctOrderPay(context, params.id, body),
    read: getOrderDetail,
  }),
];
