import { calculateEarnings, hasPayActivity } from '@domkrat/core/payroll/payBalance';
import type { PayrollSummary } from '@domkrat/core/payroll/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { partition, sumBy } from 'es-toolkit';
import { useServerQuery } from '../../../api/useServerQuery';
import { sortByName } from '../../../common/sortByName';
import { useTable } from '../../../sync/useCache';
import { buildListPayrollSummariesRequest } from '../services/payrollRequests';

interface PayrollOverview {
  /** Sorted by name, with the employees who have pay activity first. */
  rows: { name: string; summary: PayrollSummary }[];
  dueAmount: number;
  earnings: number;
}

export function usePayrollQuery(period: string): UseQueryResult<PayrollSummary[]> {
  return useServerQuery(buildListPayrollSummariesRequest(period));
}

export function usePayrollOverview(summaries: PayrollSummary[]): PayrollOverview {
  const employees = useTable('employees');
  const rowsByName = sortByName(
    summaries.map((summary) => ({
      summary,
      name: employees.get(summary.employee_id)?.name ?? 'Сотрудник',
    })),
  );
  const rows = partition(rowsByName, ({ summary }) => hasPayActivity(summary)).flat();

  // One employee's debt does not reduce what the others are due.
  const dueAmount = sumBy(summaries, ({ total_balance }) => Math.max(0, total_balance));
  const earnings = sumBy(summaries, ({ totals }) => calculateEarnings(totals));

  return { rows, dueAmount, earnings };
}
