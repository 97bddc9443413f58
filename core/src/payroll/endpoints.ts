import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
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
} as const satisfies Endpoints;
