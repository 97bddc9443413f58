import type { Payslip } from '@domkrat/core/payroll/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../../api/useServerQuery';

export function usePayslip(employeeId: string, period: string): UseQueryResult<Payslip> {
  return useServerQuery(`/payroll/${employeeId}`, { period });
}
