import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import { dateRangeSchema } from '../finance/dateRanges';
import { workOrderSchema } from '../orders/schemas';
import {
  correctOrderPaySchema,
  reassignLineSchema,
  unassignedLineCountSchema,
  unassignedLineQuerySchema,
  unassignedLineSchema,
} from './corrections';
import {
  createPayEntrySchema,
  payEntrySchema,
  payPeriodQuerySchema,
  payrollSummarySchema,
  payslipQuerySchema,
  payslipSchema,
} from './schemas';

export const payrollEndpoints = {
  listPayrollSummaries: {
    method: 'get',
    path: '/payroll',
    envelope: 'data',
    query: payPeriodQuerySchema,
    response: z.array(payrollSummarySchema),
  },
  getPayslip: {
    method: 'get',
    path: '/payroll/:employee_id',
    envelope: 'data',
    query: payslipQuerySchema,
    response: payslipSchema,
  },
  createPayEntry: {
    method: 'post',
    path: '/pay-entries',
    envelope: 'write',
    body: createPayEntrySchema,
    response: payEntrySchema,
  },
  confirmPayout: {
    method: 'post',
    path: '/pay-entries/:id/confirm',
    envelope: 'write',
    response: payEntrySchema,
  },
  reversePayEntry: {
    method: 'post',
    path: '/pay-entries/:id/reverse',
    envelope: 'write',
    response: payEntrySchema,
  },
  reassignLine: {
    method: 'post',
    path: '/orders/:id/lines/:line_id/reassign',
    envelope: 'write',
    body: reassignLineSchema,
    response: workOrderSchema,
  },
  correctOrderPay: {
    method: 'post',
    path: '/orders/:id/pay-corrections',
    envelope: 'write',
    body: correctOrderPaySchema,
    response: workOrderSchema,
  },
  countUnassignedLines: {
    method: 'get',
    path: '/reports/unassigned-lines/count',
    envelope: 'data',
    query: dateRangeSchema,
    response: unassignedLineCountSchema,
  },
  listUnassignedLines: {
    method: 'get',
    path: '/reports/unassigned-lines',
    envelope: 'list',
    query: unassignedLineQuerySchema,
    response: unassignedLineSchema,
  },
} as const satisfies Endpoints;
