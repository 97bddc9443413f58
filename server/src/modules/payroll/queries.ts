import { calculatePayBalance, hasPayActivity } from '@domkrat/core/payroll/payBalance';
import type { PayBalance, PayrollSummary } from '@domkrat/core/payroll/schemas';
import { and, eq, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { employees } from '../../database/schema/employees';
import { payEntries, payPeriodTotals, type PayEntryRow } from '../../database/schema/payroll';

export const matchPendingPayouts = sql`${payEntries.status} = 'pending' and ${payEntries.reversed_at} is null`;

export const matchBasePay = sql`${payEntries.accrual_kind} = 'base_pay'`;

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
    .where(matchTenant(context, payPeriodTotals));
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
