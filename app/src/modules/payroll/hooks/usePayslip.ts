import type { Payslip } from '@domkrat/core/payroll/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../../api/useServerQuery';
import { buildGetPayslipRequest } from '../services/payrollRequests';

const FIRST_PAGE_ENTRY_COUNT = 100;

/** Reads the period's totals and its newest entries. */
export function usePayslip(employeeId: string, period: string): UseQueryResult<Payslip> {
  return useServerQuery(
    buildGetPayslipRequest(employeeId, { period, entry_limit: FIRST_PAGE_ENTRY_COUNT }),
  );
}
