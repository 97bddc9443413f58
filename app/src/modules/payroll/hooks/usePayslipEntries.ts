import type { PayEntry, Payslip } from '@domkrat/core/payroll/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useServerQuery } from '../../../api/useServerQuery';
import { buildGetPayslipRequest } from '../services/payrollRequests';
import { usePayslip } from './usePayslip';

interface PayslipEntries {
  /** Reads the newest entries. */
  query: UseQueryResult<Payslip>;
  /** Reads all entries, after `loadAllEntries`. */
  completeQuery: UseQueryResult<Payslip>;
  payslip: Payslip | undefined;
  entries: PayEntry[];
  loadAllEntries: () => void;
}

export function usePayslipEntries(employeeId: string, period: string): PayslipEntries {
  const query = usePayslip(employeeId, period);
  const [expandedPeriod, setExpandedPeriod] = useState<string | null>(null);
  const isExpanded = expandedPeriod === period;
  const completeQuery = useServerQuery(buildGetPayslipRequest(employeeId, { period }), {
    enabled: isExpanded,
  });
  const payslip = (isExpanded && completeQuery.data) || query.data;

  // A reversal has no row of its own: the entry that it reverses is struck out.
  const entries = useMemo(
    () => payslip?.entries.filter((entry) => entry.reversed_entry_id === null) ?? [],
    [payslip],
  );

  function loadAllEntries(): void {
    if (payslip?.has_more_entries) setExpandedPeriod(period);
  }

  return { query, completeQuery, payslip, entries, loadAllEntries };
}
