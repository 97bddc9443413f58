import { calculatePayBalance, hasPayActivity } from '@domkrat/core/payroll/payBalance';
import type {
  PayBalance,
  PayrollSummary,
  Payslip,
  PayslipQuery,
} from '@domkrat/core/payroll/schemas';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { assertPermission, type EmployeeContext, type TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { runTransaction } from '../../database/connection';
import { getRowById } from '../../database/rowsById';
import { employees } from '../../database/schema/employees';
import { payEntries, payPeriodTotals, type PayEntryRow } from '../../database/schema/payroll';
import { getEmployeeRow } from '../employees/queries';

export const matchPendingPayouts = sql`${payEntries.status} = 'pending' and ${payEntries.reversed_at} is null`;

export function getPayEntry(context: TenantContext, id: string): Promise<PayEntryRow> {
  return getRowById(context, payEntries, id);
}

export async function getPayBalance(
  context: TenantContext,
  employeeId: string,
  period: string,
): Promise<PayBalance> {
  const amounts = await context.database
    .select()
    .from(payPeriodTotals)
    .where(and(matchTenant(context, payPeriodTotals), eq(payPeriodTotals.employee_id, employeeId)));

  return calculatePayBalance(amounts, period);
}

/** Every employee may read their own payslip; another employee's needs `payroll.manage`. */
export async function getPayslip(
  context: EmployeeContext,
  employeeId: string,
  { period, entry_limit }: PayslipQuery,
): Promise<Payslip> {
  const employee = await getEmployeeRow(context, employeeId);
  if (employee.id !== context.employee.id) {
    assertPermission(context, 'payroll.manage');
  }

  // One snapshot makes the entries sum to the totals during a concurrent write.
  return runTransaction(context.services.pool, 'snapshot', async (database) => {
    const balance = await getPayBalance({ ...context, database }, employee.id, period);
    const entrySelect = database
      .select()
      .from(payEntries)
      .where(
        and(
          matchTenant(context, payEntries),
          eq(payEntries.employee_id, employee.id),
          eq(payEntries.period, period),
        ),
      )
      .orderBy(desc(payEntries.sequence));
    const rows = await (entry_limit ? entrySelect.limit(entry_limit + 1) : entrySelect);
    const entries = rows.slice(0, entry_limit);

    return {
      ...balance,
      employee_id: employee.id,
      entries,
      has_more_entries: rows.length > entries.length,
    };
  });
}

/** Lists the active employees, and the inactive ones with pay in `period` or an open balance. */
export async function listPayrollSummaries(
  context: TenantContext,
  period: string,
): Promise<PayrollSummary[]> {
  const { database } = context;
  const employeeRows = await database
    .select({ id: employees.id, active: employees.active })
    .from(employees)
    .where(matchTenant(context, employees));
  const amounts = await database
    .select()
    .from(payPeriodTotals)
    .where(and(matchTenant(context, payPeriodTotals), lte(payPeriodTotals.period, period)));
  const pendingPayouts = await database
    .select({ employee_id: payEntries.employee_id })
    .from(payEntries)
    .where(
      and(matchTenant(context, payEntries), matchPendingPayouts, eq(payEntries.period, period)),
    );

  const amountsByEmployeeId = groupBy(amounts, (row) => row.employee_id);
  const payoutsByEmployeeId = groupBy(pendingPayouts, (row) => row.employee_id);

  return employeeRows.flatMap(({ id, active }) => {
    const summary = {
      ...calculatePayBalance(amountsByEmployeeId[id] ?? [], period),
      employee_id: id,
      pending_payout_count: payoutsByEmployeeId[id]?.length ?? 0,
    };
    return active || hasPayActivity(summary) ? summary : [];
  });
}
