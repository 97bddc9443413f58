import {
  buildRequest,
  type ListRequest,
  type ReadRequest,
  type WriteRequest,
} from '@domkrat/core/api/buildRequest';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import type { UnassignedLine, UnassignedLineCount } from '@domkrat/core/payroll/corrections';
import { payrollEndpoints } from '@domkrat/core/payroll/endpoints';
import type {
  CreatePayEntryInput,
  PayrollSummary,
  Payslip,
  PayslipQuery,
} from '@domkrat/core/payroll/schemas';

export function buildListPayrollSummariesRequest(period: string): ReadRequest<PayrollSummary[]> {
  return buildRequest(payrollEndpoints.listPayrollSummaries, { query: { period } });
}

export function buildGetPayslipRequest(
  employeeId: string,
  query: PayslipQuery,
): ReadRequest<Payslip> {
  return buildRequest(payrollEndpoints.getPayslip, { params: { employee_id: employeeId }, query });
}

export function buildCreatePayEntryRequest(body: CreatePayEntryInput): WriteRequest {
  return buildRequest(payrollEndpoints.createPayEntry, { body });
}

export function buildConfirmPayoutRequest(entryId: string): WriteRequest {
  return buildRequest(payrollEndpoints.confirmPayout, { params: { id: entryId } });
}

export function buildReversePayEntryRequest(entryId: string): WriteRequest {
  return buildRequest(payrollEndpoints.reversePayEntry, { params: { id: entryId } });
}

export function buildCountUnassignedLinesRequest(
  range: DateRange,
): ReadRequest<UnassignedLineCount> {
  return buildRequest(payrollEndpoints.countUnassignedLines, { query: range });
}

export function buildListUnassignedLinesRequest(range: DateRange): ListRequest<UnassignedLine> {
  return buildRequest(payrollEndpoints.listUnassignedLines, { query: range });
}
